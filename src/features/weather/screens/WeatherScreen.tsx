import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';

export function WeatherScreen() {
  return (
    <Screen>
      <TabHeader title="WeatherScreen" />
    </Screen>
  );
}
