import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { createStyles } from '../theme/createStyles';
import { CONTENT_COLUMN, SPACING } from '../theme/metrics';

/** Room under the focused field for its error message. */
const FIELD_CLEARANCE = 64;

interface ScrollContentProps {
  children: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard while it is open. */
  footer?: ReactNode;
}

/** The scrolling column of a `Screen`. It keeps the focused field above the keyboard. */
export function ScrollContent({ children, footer }: ScrollContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerSize, onFooterLayout] = useMeasuredSize();
  return (
    <>
      <KeyboardAwareScrollView
        style={styles.scroll}
        bottomOffset={FIELD_CLEARANCE + (footerSize?.height ?? 0)}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={styles.footer} onLayout={onFooterLayout}>
            <View style={styles.column}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroll: { flex: 1 },
  column: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.md,
  },
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  footer: { paddingVertical: SPACING.md, backgroundColor: colors.background },
}));
