import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import {
  BORDER_WIDTHS,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
} from '../theme/metrics';
import { AppText } from './AppText';

interface AppDialogProps {
  title: string;
  message?: string;
  /** Called for a tap on the backdrop and for Android's back button. Omit it to ignore both. */
  onDismiss?(): void;
  /** Further content and the buttons, stacked. It has no navigation context. */
  children: ReactNode;
}

/** Shown while it is mounted. */
export function AppDialog({
  title,
  message,
  onDismiss,
  children,
}: AppDialogProps) {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {/* The dialog is positioned absolutely, so padding moves it only through this view. */}
        <View style={styles.fill}>
          <Dialog
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            style={[styles.dialog, isLandscape && styles.wideDialog]}
          >
            <View style={styles.body}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                {message !== undefined && (
                  <AppText tone="textSecondary">{message}</AppText>
                )}
                {children}
              </ScrollView>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  dialog: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '94%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.sheet,
    borderWidth: BORDER_WIDTHS.passive,
    borderColor: colors.border,
  },
  // Fewer lines of text leave room for the buttons on a low screen.
  wideDialog: { maxWidth: MAX_CONTENT_WIDTH },
  // Paper gives the first child of a dialog a top margin.
  body: { flexShrink: 1, marginTop: 0 },
  content: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    gap: SPACING.md,
  },
}));
