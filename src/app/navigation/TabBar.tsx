import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../shared/components/AppText';
import { Icon, type IconName } from '../../shared/components/Icon';
import { Touchable } from '../../shared/components/Touchable';
import { useLayout } from '../../shared/hooks/useLayout';
import type { TabParamList } from '../../shared/routes';
import { getTint } from '../../shared/theme/colors';
import { createStyles } from '../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../../shared/theme/metrics';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Radar: 'radar',
  Map: 'map-outline',
  Ahrs: 'circle-slice-4',
  Weather: 'weather-partly-cloudy',
  Calculator: 'calculator-variant-outline',
  Logbook: 'book-open-variant',
};

/** A bar at the bottom, or a rail at the left in landscape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLandscape } = useLayout();
  return (
    <View
      role="tablist"
      style={[
        styles.container,
        isLandscape
          ? [styles.rail, { paddingLeft: insets.left, paddingTop: insets.top }]
          : [styles.bar, { paddingBottom: insets.bottom }],
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            touchSize="flight"
            style={isLandscape ? styles.railTab : styles.barTab}
            onPress={() => navigation.navigate(name)}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <View style={name === 'Ahrs' && styles.horizonIcon}>
                <Icon name={TAB_ICONS[name]} tone={tone} />
              </View>
            </View>
            <AppText variant="fixed" tone={tone} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    justifyContent: 'center',
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTHS.passive },
  rail: { borderRightWidth: BORDER_WIDTHS.passive },
  barTab: {
    flexGrow: 1,
    maxWidth: 110,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  railTab: {
    flexGrow: 1,
    width: 72,
    maxHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  // Turns a half-filled circle into a banked horizon.
  horizonIcon: { transform: [{ rotate: '110deg' }] },
  selectedIcon: { backgroundColor: getTint(colors.accent) },
}));
