import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function WeatherStationScreen() {
  return (
    <Screen>
      <StackHeader title="WeatherStationScreen" />
    </Screen>
  );
}
