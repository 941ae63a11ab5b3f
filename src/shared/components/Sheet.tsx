import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '../hooks/useBackButton';
import { useLayout } from '../hooks/useLayout';
import { useWindowInsets } from '../hooks/useWindowInsets';
import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 72;
const SIDE_PANEL_WIDTH = 384;
const SPRING = { damping: 26, stiffness: 220, mass: 1 };

interface SheetProps {
  /** Shown beside the close button. Dragging it down closes the sheet. */
  header: ReactNode;
  /** Rendered in a portal, where there is no navigation context. */
  children: ReactNode;
  onClose(): void;
}

/** A panel over the bottom of the screen, or its side on a wide one. It leaves the rest usable. */
export function Sheet({ header, children, onClose }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useWindowInsets();
  const { isWide, isLandscape } = useLayout();
  const isFocused = useIsFocused();
  const offsetY = useSharedValue(ENTRY_OFFSET);

  useBackButton(onClose);
  useEffect(() => offsetY.set(withSpring(0, SPRING)), [offsetY]);

  const drag = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: event => offsetY.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withSpring(0, SPRING));
      }
    },
  });
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <Animated.View
        role="dialog"
        style={[
          styles.sheet,
          (isWide || isLandscape) && styles.sidePanel,
          { paddingBottom: insets.bottom, paddingRight: insets.right },
          slide,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.headerRow}>
              <View style={styles.header}>{header}</View>
              <IconButton
                label={t('common.close')}
                icon="close"
                tone="textSecondary"
                touchSize="flight"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '100%',
    // The alert banner stays visible above the sheet.
    maxHeight: '65%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: BORDER_WIDTHS.passive,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -8px 24px ${colors.backdrop}`,
  },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '55%' },
  handle: {
    width: 44,
    height: 4,
    marginTop: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.stale,
  },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  header: { flex: 1 },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
}));
