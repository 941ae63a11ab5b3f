import { Screen } from '../../../shared/components/Screen';
import { StackHeader } from '../../../shared/components/StackHeader';

export function OnboardingScreen() {
  return (
    <Screen>
      <StackHeader title="OnboardingScreen" />
    </Screen>
  );
}
