import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function OfflineMapsScreen() {
  return (
    <Screen>
      <StackHeader title="OfflineMapsScreen" />
    </Screen>
  );
}
