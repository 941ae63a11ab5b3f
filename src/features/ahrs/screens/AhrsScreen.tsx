import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';

export function AhrsScreen() {
  return (
    <Screen>
      <TabHeader title="AhrsScreen" />
    </Screen>
  );
}
