import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { FittedText } from '../../../shared/components/FittedText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/theme/colors';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../shared/theme/metrics';
import { useTheme, type Theme } from '../../../shared/theme/theme';

export interface BannerColors {
  fill: ColorName;
  outline: ColorName;
  icon: ColorName;
  text: ColorName;
}

interface BannerFrameProps {
  colors: BannerColors;
  icon: IconName;
  /** A short text under the icon. */
  iconCaption?: string;
  title: string;
  detail: string;
  accessory?: ReactNode;
}

/** Every banner has this height, so a screen can reserve room for one. */
export function getBannerHeight({ typography }: Theme): number {
  return (
    typography.title.lineHeight +
    typography.caption.lineHeight +
    2 * SPACING.sm +
    2
  );
}

export function BannerFrame({
  colors,
  icon,
  iconCaption,
  title,
  detail,
  accessory,
}: BannerFrameProps) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View
      testID="banner"
      style={[
        styles.banner,
        {
          backgroundColor: theme.colors[colors.fill],
          borderColor: theme.colors[colors.outline],
        },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon} tone={colors.icon} size="large" />
        {iconCaption !== undefined && (
          <AppText variant="chip" weight="heavy" tone={colors.icon}>
            {iconCaption}
          </AppText>
        )}
      </View>
      <View style={styles.text}>
        <FittedText variant="title" tone={colors.text} isNumeric>
          {title}
        </FittedText>
        <FittedText
          variant="caption"
          weight="bold"
          tone={colors.text}
          isNumeric
        >
          {detail}
        </FittedText>
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  banner: {
    height: getBannerHeight(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.interactive,
  },
  icon: { alignItems: 'center' },
  text: { flex: 1 },
}));
