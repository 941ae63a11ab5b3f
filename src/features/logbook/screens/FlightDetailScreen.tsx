import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function FlightDetailScreen() {
  return (
    <Screen>
      <StackHeader title="FlightDetailScreen" />
    </Screen>
  );
}
