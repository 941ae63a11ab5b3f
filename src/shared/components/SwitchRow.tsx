import { View } from 'react-native';

import { getTint } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTHS, RADII } from '../theme/metrics';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps
  extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/**
 * The whole row is the switch. It is drawn here because the system switch of
 * iOS has a white thumb, which exceeds the night palette's brightness limit.
 */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 52,
    height: 32,
    paddingHorizontal: 3,
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTHS.interactive,
    borderColor: colors.stale,
    backgroundColor: colors.raised,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: getTint(colors.accent),
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.full,
    backgroundColor: colors.stale,
  },
  thumbOn: { backgroundColor: colors.accent },
}));
