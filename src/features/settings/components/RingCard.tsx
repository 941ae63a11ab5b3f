import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { SPACING } from '../../../shared/theme/metrics';
import type { SettingsFormValues } from '../utils/settingsForm';
import { NumberStepper } from './NumberStepper';

export function RingCard({ level }: { level: 'caution' | 'warning' }) {
  const { t } = useTranslation();
  const { errors } = useFormState<SettingsFormValues>();
  const distanceField = `${level}Nm` as const;
  const altitudeField = `${level}Ft` as const;
  return (
    <Card
      tone={
        errors[distanceField] || errors[altitudeField] ? 'warning' : 'border'
      }
    >
      <View style={styles.heading}>
        <Icon
          name={level === 'caution' ? 'alert' : 'alert-octagon'}
          tone={level}
          size="small"
        />
        <AppText weight="heavy" tone={level}>
          {t(`traffic.level.${level}`)}
        </AppText>
      </View>
      <NumberStepper
        name={distanceField}
        label={t('settings.rings.distance')}
        fullLabel={t(`settings.rings.${distanceField}`)}
      />
      <NumberStepper
        name={altitudeField}
        label={t('settings.rings.altitude')}
        fullLabel={t(`settings.rings.${altitudeField}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
