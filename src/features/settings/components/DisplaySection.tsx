import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../shared/components/RowGroup';
import { BackgroundNotice } from '../../background/components/BackgroundNotice';
import { SettingChoice } from './SettingChoice';
import { SettingsSection } from './SettingsSection';
import { SettingSwitch } from './SettingSwitch';

export function DisplaySection() {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.display.heading')}>
      <RowGroup>
        <SettingChoice
          name="palette"
          label={t('settings.display.palette')}
          choices={[
            { value: 'day', label: t('settings.display.day') },
            { value: 'night', label: t('settings.display.night') },
          ]}
        />
        <SettingChoice
          name="fontScale"
          label={t('settings.display.fontScale')}
          choices={[
            { value: 1.25, label: t('settings.display.large') },
            { value: 1.5, label: t('settings.display.extraLarge') },
          ]}
        />
        <SettingChoice
          name="directionReference"
          label={t('settings.display.directionReference')}
          choices={[
            { value: 'magnetic', label: t('settings.display.magnetic') },
            { value: 'true', label: t('settings.display.true') },
          ]}
        />
        <SettingSwitch name="keepAwake" />
        <SettingSwitch name="backgroundOn" />
      </RowGroup>
      <BackgroundNotice />
    </SettingsSection>
  );
}
