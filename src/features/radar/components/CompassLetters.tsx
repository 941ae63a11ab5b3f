import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { useDirectionDisplay } from '../../../store/hooks/useDirectionDisplay';
import { convertPolarToPoint } from '../../traffic/utils/screenGeometry';
import type { RadarView } from '../utils/radarGeometry';
import { GlidingView } from './GlidingView';

/** The width of the band outside the rim that the letters turn in. */
export const COMPASS_BAND_WIDTH = 22;

const CARDINALS = ['north', 'east', 'south', 'west'] as const;

export function CompassLetters({ view }: { view: RadarView }) {
  const { t } = useTranslation();
  const { offsetDeg } = useDirectionDisplay();
  return CARDINALS.map((cardinal, index) => (
    <GlidingView
      key={cardinal}
      aria-hidden
      size={COMPASS_BAND_WIDTH}
      {...convertPolarToPoint(
        index * 90 + offsetDeg - view.upDeg,
        view.radius + COMPASS_BAND_WIDTH / 2,
      )}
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
