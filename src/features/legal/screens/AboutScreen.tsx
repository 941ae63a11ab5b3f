import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function AboutScreen() {
  return (
    <Screen>
      <StackHeader title="AboutScreen" />
    </Screen>
  );
}
