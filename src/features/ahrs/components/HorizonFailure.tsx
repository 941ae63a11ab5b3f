import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../shared/theme/metrics';
import type { HorizonGeometry } from '../utils/horizonGeometry';
import { FailureFlag } from './FailureFlag';

interface HorizonFailureProps {
  geometry: HorizonGeometry;
  /** True while other fields still arrive; their readouts then occupy the middle of the panel. */
  hasOtherFields: boolean;
}

/** Replaces the horizon. It is opaque, as the horizon is. */
export function HorizonFailure({
  geometry,
  hasOtherFields,
}: HorizonFailureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { topInset, centerY, height } = geometry;
  const bottom = hasOtherFields
    ? height - centerY + SPACING.xxl
    : SPACING.xxl + SPACING.xl;
  return (
    <View style={[StyleSheet.absoluteFill, styles.face]}>
      <FailureFlag />
      <View style={[styles.textArea, { top: topInset, bottom }]}>
        <View role="alert" style={styles.card}>
          <AppText
            variant="title"
            tone={hasOtherFields ? 'warning' : 'text'}
            isCentered
          >
            {t(hasOtherFields ? 'ahrs.attitudeFailed' : 'ahrs.noData.title')}
          </AppText>
          {!hasOtherFields && (
            <AppText variant="caption" tone="textSecondary" isCentered>
              {t('ahrs.noData.message')}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  face: { backgroundColor: colors.surface },
  textArea: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.passive,
    borderColor: colors.warning,
    backgroundColor: colors.background,
  },
}));
