import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../shared/theme/metrics';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { TargetSymbol } from '../../traffic/components/TargetSymbol';
import { joinPhrases } from '../../traffic/utils/targetText';
import { APPROACH_DURATION_SEC, type FlightEvent } from '../utils/flightEvents';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

function EventRow({ event, onPress }: { event: FlightEvent; onPress(): void }) {
  const { t } = useTranslation();
  const title = joinPhrases(
    event.name,
    event.kind === 'landing' ? null : t(`traffic.level.${event.kind}`),
  );
  const time = formatLocalTime(event.t, 'minute');
  return (
    <Touchable
      label={joinPhrases(title, time, event.description)}
      style={styles.row}
      onPress={onPress}
    >
      {event.kind === 'landing' ? (
        <Icon name="airplane-landing" tone="success" />
      ) : (
        <TargetSymbol kind={event.kind} rotationDeg={0} />
      )}
      <View style={styles.text}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {joinPhrases(time, event.description)}
        </AppText>
      </View>
    </Touchable>
  );
}

interface EventListProps {
  section: 'alerts' | 'landings';
  events: FlightEvent[];
  onSelect(event: FlightEvent): void;
}

/** Renders nothing without events. */
export function EventList({ section, events, onSelect }: EventListProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.heading}>
        <SectionHeading title={t(`debrief.${section}.title`)} />
        <AppText variant="caption" tone="textSecondary">
          {t(`debrief.${section}.explanation`, {
            seconds: APPROACH_DURATION_SEC,
          })}
        </AppText>
      </View>
      <RowGroup>
        {events.slice(0, rowCount).map((event, index) => (
          <EventRow key={index} event={event} onPress={() => onSelect(event)} />
        ))}
      </RowGroup>
      {events.length > rowCount && (
        <Button
          label={t(`debrief.${section}.showMore`)}
          kind="secondary"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
