import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { useTheme } from '../../../shared/theme/theme';
import { FailureFlag } from './FailureFlag';

type FlaggedReadoutProps = Omit<ComponentProps<typeof Readout>, 'value'> & {
  value: string | null;
};

/** A `Readout` that shows the failure flag, at the same height, while `value` is null. */
export function FlaggedReadout({ value, ...props }: FlaggedReadoutProps) {
  const { t } = useTranslation();
  const { typography } = useTheme();
  if (value !== null) {
    return <Readout value={value} {...props} />;
  }
  const { label, variant = 'value', align = 'flex-start', style } = props;
  const { lineHeight } = typography[variant];
  return (
    <View
      accessible
      aria-label={t('ahrs.fieldFailed', { field: label })}
      style={[{ alignItems: align }, style]}
    >
      <AppText variant="label" tone="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      <View
        style={{
          width: lineHeight * 1.25,
          height: lineHeight * 0.6,
          marginVertical: lineHeight * 0.2,
        }}
      >
        <FailureFlag />
      </View>
    </View>
  );
}
