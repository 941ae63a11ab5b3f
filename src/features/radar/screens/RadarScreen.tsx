import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';

export function RadarScreen() {
  return (
    <Screen>
      <TabHeader title="RadarScreen" />
    </Screen>
  );
}
