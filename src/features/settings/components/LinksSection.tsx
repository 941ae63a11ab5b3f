import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SettingsSection } from './SettingsSection';

export function LinksSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsSection title={t('settings.more.heading')}>
      <RowGroup>
        <ListRow
          icon="access-point"
          label={t('settings.more.receiverStatus')}
          onPress={() => navigation.navigate('ReceiverStatus')}
        />
        <ListRow
          icon="map-outline"
          label={t('settings.more.offlineMaps')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <ListRow
          icon="eye-outline"
          label={t('settings.more.disclaimer')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <ListRow
          icon="information-outline"
          label={t('settings.more.about')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </SettingsSection>
  );
}
