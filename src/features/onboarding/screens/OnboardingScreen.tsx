import { useCallback, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Screen } from '../../../shared/components/Screen';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { useAircraftForm } from '../../settings/hooks/useAircraftForm';
import { AircraftStep } from '../components/AircraftStep';
import { DisclaimerStep } from '../components/DisclaimerStep';
import { LocationStep } from '../components/LocationStep';
import { ReceiverStep } from '../components/ReceiverStep';
import { StepProgress } from '../components/StepProgress';

const STEPS = ['disclaimer', 'aircraft', 'location', 'receiver'] as const;

type Step = (typeof STEPS)[number];

export function OnboardingScreen() {
  const { clock } = usePlatform();
  const [step, setStep] = useState<Step>('disclaimer');
  const [acceptedAt, setAcceptedAt] = useState<string | null>(null);
  // The form lives here, so that typed text survives a step back.
  const aircraftForm = useAircraftForm();
  const stepIndex = STEPS.indexOf(step);

  const showPreviousStep = useCallback(
    () => setStep(STEPS[stepIndex - 1]),
    [stepIndex],
  );
  useBackButton(stepIndex > 0 ? showPreviousStep : null);

  function acceptDisclaimer() {
    setAcceptedAt(new Date(clock.getEpochMs()).toISOString());
    setStep('aircraft');
  }

  return (
    <Screen>
      <StepProgress
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={showPreviousStep}
      />
      {step === 'disclaimer' && <DisclaimerStep onAccept={acceptDisclaimer} />}
      {step === 'aircraft' && (
        <FormProvider {...aircraftForm}>
          <AircraftStep onContinue={() => setStep('location')} />
        </FormProvider>
      )}
      {step === 'location' && (
        <LocationStep onContinue={() => setStep('receiver')} />
      )}
      {step === 'receiver' && (
        <ReceiverStep disclaimerAcceptedAt={acceptedAt} />
      )}
    </Screen>
  );
}
