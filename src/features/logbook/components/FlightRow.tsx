import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Touchable } from '../../../shared/components/Touchable';
import { SPACING } from '../../../shared/theme/metrics';
import { formatHoursMinutes } from '../../../shared/utils/format';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { joinPhrases } from '../../traffic/utils/targetText';
import type { FlightSummary } from '../utils/flight';
import {
  describeAltitude,
  describeRoute,
  describeSpeed,
} from '../utils/flightText';
import { RouteThumbnail } from './RouteThumbnail';

const STATE_TONES = {
  airborne: 'success',
  interrupted: 'caution',
  complete: 'accent',
} as const;

export function FlightRow({ flight }: { flight: FlightSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, takeoffAt, landingCount } = flight;
  const takeoff = joinPhrases(
    formatLocalTime(takeoffAt, 'day'),
    formatLocalTime(takeoffAt, 'minute'),
  );
  const figures = joinPhrases(
    formatHoursMinutes(flight.durationMs),
    describeSpeed(flight.peakGsKt),
    describeAltitude(flight.maxAltFt),
  );
  const remarks = joinPhrases(
    state === 'complete' ? null : t(`logbook.state.${state}`),
    landingCount !== null && landingCount > 1
      ? t('logbook.landingCount', { value: landingCount })
      : null,
  );
  return (
    <Touchable
      label={joinPhrases(
        describeRoute(flight, 'spoken'),
        takeoff,
        figures,
        remarks,
      )}
      onPress={() =>
        navigation.navigate('FlightDetail', { flightId: flight.id })
      }
    >
      <Card
        tone={state === 'airborne' ? 'success' : 'border'}
        style={styles.card}
      >
        <RouteThumbnail points={flight.routeThumbnail} />
        <View style={styles.text}>
          <AppText variant="caption" tone="textSecondary">
            {takeoff}
          </AppText>
          <AppText weight="heavy" numberOfLines={3}>
            {describeRoute(flight)}
          </AppText>
          <AppText variant="caption" weight="bold">
            {figures}
          </AppText>
          {remarks !== '' && (
            <AppText variant="caption" tone={STATE_TONES[state]}>
              {remarks}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
