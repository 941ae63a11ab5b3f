import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useTrafficService } from '../../traffic/hooks/useTrafficService';
import { NumberStepper } from './NumberStepper';
import { RingCard } from './RingCard';
import { SettingChoice } from './SettingChoice';
import { SettingsSection } from './SettingsSection';
import { SettingSwitch } from './SettingSwitch';

export function AlertSections() {
  const { t } = useTranslation();
  const traffic = useTrafficService();
  return (
    <>
      <SettingsSection title={t('settings.rings.heading')}>
        <RingCard level="caution" />
        <RingCard level="warning" />
      </SettingsSection>
      <SettingsSection title={t('settings.sound.heading')}>
        <RowGroup>
          <SettingSwitch name="soundOn" />
          <SettingSwitch name="voiceOn" />
          <ListRow
            label={t('settings.sound.test')}
            accessory={<Icon name="volume-high" tone="accent" />}
            onPress={() => traffic.playTestSound()}
          />
        </RowGroup>
      </SettingsSection>
      <SettingsSection title={t('settings.traffic.heading')}>
        <RowGroup>
          <SettingSwitch name="earlyWarningOn" />
          <SettingSwitch name="alertOnGroundTraffic" />
          <SettingChoice
            name="trafficFilter"
            label={t('settings.traffic.filter')}
            choices={[
              { value: 'all', label: t('settings.traffic.all') },
              {
                value: 'nearAltitude',
                label: t('settings.traffic.nearAltitude'),
              },
            ]}
          />
        </RowGroup>
        <Card>
          <NumberStepper
            name="staleSec"
            label={t('settings.traffic.staleLabel')}
            fullLabel={t('settings.traffic.staleSec')}
          />
          <AppText variant="caption" tone="textSecondary">
            {t('settings.traffic.staleHint')}
          </AppText>
        </Card>
      </SettingsSection>
    </>
  );
}
