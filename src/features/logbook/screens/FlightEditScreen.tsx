import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function FlightEditScreen() {
  return (
    <Screen>
      <StackHeader title="FlightEditScreen" />
    </Screen>
  );
}
