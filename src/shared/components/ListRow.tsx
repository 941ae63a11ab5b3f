import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  description?: string;
  /** Shown at the right, in place of the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  description,
  accessory = <Icon name="chevron-right" tone="textSecondary" />,
  ...props
}: ListRowProps) {
  return (
    <Touchable
      touchSize="flight"
      accessibilityHint={description}
      style={styles.row}
      {...props}
    >
      {icon && <Icon name={icon} tone={props.disabled ? 'stale' : 'accent'} />}
      <View style={styles.text}>
        <AppText weight="bold" tone={props.disabled ? 'stale' : 'text'}>
          {props.label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
