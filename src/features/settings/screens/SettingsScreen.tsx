import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <StackHeader title="SettingsScreen" />
    </Screen>
  );
}
