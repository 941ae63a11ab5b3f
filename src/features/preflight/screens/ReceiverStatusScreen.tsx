import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function ReceiverStatusScreen() {
  return (
    <Screen>
      <StackHeader title="ReceiverStatusScreen" />
    </Screen>
  );
}
