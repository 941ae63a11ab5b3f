import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function AircraftScreen() {
  return (
    <Screen>
      <StackHeader title="AircraftScreen" />
    </Screen>
  );
}
