import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('common.settings')}
      icon="cog-outline"
      tone="textSecondary"
      touchSize="flight"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
