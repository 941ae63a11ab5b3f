import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';

export function MovingMapScreen() {
  return (
    <Screen>
      <TabHeader title="MovingMapScreen" />
    </Screen>
  );
}
