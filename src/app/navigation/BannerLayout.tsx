import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { AlertBanner } from '../../features/traffic/components/AlertBanner';
import { useBannerKind } from '../../features/traffic/hooks/useBannerKind';
import { createStyles } from '../../shared/theme/createStyles';
import { SPACING } from '../../shared/theme/metrics';

/** Puts the banner above a screen that has no place of its own for one. */
function BannerLayout({ children }: { children: ReactElement }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasBanner = useBannerKind(false) !== null;
  const remainingInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  return (
    <View style={styles.layout}>
      {hasBanner && (
        <View
          style={[
            styles.banner,
            {
              marginTop: insets.top,
              marginLeft: insets.left,
              marginRight: insets.right,
            },
          ]}
        >
          <AlertBanner isFlightScreen={false} />
        </View>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

export function renderWithBanner({ children }: { children: ReactElement }) {
  return <BannerLayout>{children}</BannerLayout>;
}

const useStyles = createStyles(({ colors }) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
}));
