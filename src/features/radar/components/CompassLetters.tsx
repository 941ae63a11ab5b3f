import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import type { Box } from '../../traffic/utils/screenGeometry';
import { GlidingView } from './GlidingView';

const CARDINALS = ['north', 'east', 'south', 'west'] as const;

/** `boxes` holds north, east, south and west. */
export function CompassLetters({ boxes }: { boxes: Box[] }) {
  const { t } = useTranslation();
  return CARDINALS.map((cardinal, index) => (
    <GlidingView
      key={cardinal}
      aria-hidden
      x={boxes[index].x}
      y={boxes[index].y}
      size={boxes[index].width}
    >
      <AppText
        variant="chip"
        weight="heavy"
        tone={cardinal === 'north' ? 'text' : 'textSecondary'}
      >
        {t(`radar.cardinal.${cardinal}`)}
      </AppText>
    </GlidingView>
  ));
}
