import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { StackHeader } from '../../../shared/components/StackHeader';
import { useLayout } from '../../../shared/hooks/useLayout';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useReceiverStore } from '../../../store/receiverStore';
import { BackgroundNotice } from '../../background/components/BackgroundNotice';
import { useTrafficService } from '../../traffic/hooks/useTrafficService';
import { CheckRow } from '../components/CheckRow';
import { ConnectionHelp } from '../components/ConnectionHelp';
import { LinkCard } from '../components/LinkCard';
import { StepIndicator } from '../components/StepIndicator';
import { usePreflightChecks } from '../hooks/usePreflightChecks';
import { diagnoseLink } from '../utils/diagnoseLink';

const CHECK_NAMES = [
  'position',
  'altitude',
  'traffic',
  'sound',
  'location',
  'ahrs',
  'weather',
] as const;

export function ReceiverStatusScreen() {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const traffic = useTrafficService();
  const receiver = useFocusedStore(useReceiverStore, state => state);
  const checks = usePreflightChecks(receiver);
  const diagnosis = diagnoseLink(receiver);
  const isReady =
    diagnosis === 'working' &&
    CHECK_NAMES.every(name => checks[name].status !== 'failed');
  const testSoundButton = (
    <Button
      icon="volume-high"
      label={t('receiver.actions.testSound')}
      onPress={traffic.playTestSound}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('receiver.title')} />
      <ScrollContent footer={isLandscape ? undefined : testSoundButton}>
        <StepIndicator
          completion={{
            network:
              receiver.isReceiving ||
              ['working', 'encrypted', 'unreadable'].includes(diagnosis),
            data: ['working', 'noHeartbeat'].includes(diagnosis),
            position: checks.position.status !== 'failed',
            sound: checks.sound.status !== 'failed',
          }}
        />
        <LinkCard
          summary={isReady ? 'ready' : diagnosis}
          deviceName={receiver.profile.name}
          activity={receiver.activity}
        />
        <SectionHeading title={t('receiver.checksHeading')} />
        <RowGroup>
          {CHECK_NAMES.map(name => (
            <CheckRow
              key={name}
              label={t(`receiver.${name}.label`)}
              result={checks[name]}
            />
          ))}
        </RowGroup>
        <BackgroundNotice />
        {isLandscape && testSoundButton}
        <ConnectionHelp />
      </ScrollContent>
    </Screen>
  );
}
