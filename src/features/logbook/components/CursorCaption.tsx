import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../shared/components/AppText';
import { joinPhrases } from '../../traffic/utils/targetText';
import type { Playback } from '../services/playback';
import { findNearestEvent, getEventTone } from '../utils/flightEvents';

/** Of the track's duration: about the radius of a mark on the chart. */
const MAX_OFFSET_FRACTION = 0.015;

/** Describes the landing or alert at the cursor. It keeps one line, so that the chart does not move. */
export function CursorCaption({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const { events, startAt, endAt } = playback.track;
  const event = useStore(playback.store, ({ cursorAt }) =>
    findNearestEvent(events, cursorAt, (endAt - startAt) * MAX_OFFSET_FRACTION),
  );
  return (
    <AppText
      variant="fixed"
      tone={event ? getEventTone(event) : 'stale'}
      numberOfLines={1}
      isCentered
    >
      {event
        ? joinPhrases(event.name, event.description)
        : t('debrief.chart.hint')}
    </AppText>
  );
}
