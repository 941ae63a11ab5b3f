import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import { joinPhrases } from '../../traffic/utils/targetText';
import type { FlightSummary } from '../utils/flight';
import { describeRoute, formatTimeRange } from '../utils/flightText';

/** Two airport codes and an arrow fit one line of the larger type. */
const MAX_SHORT_ROUTE_LENGTH = 12;

export function FlightHeading({ flight }: { flight: FlightSummary }) {
  const route = describeRoute(flight);
  return (
    <View>
      <AppText
        role="heading"
        aria-label={describeRoute(flight, 'spoken')}
        variant={route.length <= MAX_SHORT_ROUTE_LENGTH ? 'value' : 'title'}
        numberOfLines={3}
      >
        {route}
      </AppText>
      <AppText variant="caption" tone="textSecondary">
        {joinPhrases(
          formatLocalTime(flight.takeoffAt, 'date'),
          formatTimeRange(flight),
        )}
      </AppText>
    </View>
  );
}
