import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function OpenSourceScreen() {
  return (
    <Screen>
      <StackHeader title="OpenSourceScreen" />
    </Screen>
  );
}
