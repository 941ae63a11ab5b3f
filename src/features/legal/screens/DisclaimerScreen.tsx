import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function DisclaimerScreen() {
  return (
    <Screen>
      <StackHeader title="DisclaimerScreen" />
    </Screen>
  );
}
