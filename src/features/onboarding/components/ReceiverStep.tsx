import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { FactList } from '../../../shared/components/FactList';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useReceiverStore } from '../../../store/receiverStore';
import { SaveError } from '../../settings/components/SaveError';
import { useSaveSettings } from '../../settings/hooks/useSaveSettings';
import { StepIntroduction } from './StepIntroduction';

const FACTS = [
  { key: 'power', icon: 'numeric-1-circle-outline' },
  { key: 'wifi', icon: 'numeric-2-circle-outline' },
  { key: 'listen', icon: 'numeric-3-circle-outline' },
] as const;

/** The last step. Storing `disclaimerAcceptedAt` completes onboarding, and the navigator opens Radar. */
export function ReceiverStep({
  disclaimerAcceptedAt,
}: {
  disclaimerAcceptedAt: string | null;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useReceiverStore(state => state.connection);
  const { status, saveChanges } = useSaveSettings();
  return (
    <ScrollContent
      footer={
        <>
          <SaveError status={status} />
          <Button
            label={t('onboarding.receiver.finish')}
            onPress={() => saveChanges({ disclaimerAcceptedAt })}
          />
        </>
      }
    >
      <StepIntroduction
        title={t('onboarding.receiver.title')}
        explanation={t('onboarding.receiver.explanation')}
      />
      <FactList
        facts={FACTS.map(({ key, icon }) => ({
          icon,
          ...t(`onboarding.receiver.${key}`, { returnObjects: true }),
        }))}
      />
      <RowGroup>
        <ListRow
          icon={connection === 'connected' ? 'check-circle' : 'access-point'}
          label={t('onboarding.receiver.status')}
          description={t(`hud.connection.${connection}`)}
          onPress={() => navigation.navigate('ReceiverStatus')}
        />
      </RowGroup>
    </ScrollContent>
  );
}
