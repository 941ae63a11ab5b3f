import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';

export function LogbookScreen() {
  return (
    <Screen>
      <TabHeader title="LogbookScreen" />
    </Screen>
  );
}
