import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';

export function CalculatorScreen() {
  return (
    <Screen>
      <TabHeader title="CalculatorScreen" />
    </Screen>
  );
}
