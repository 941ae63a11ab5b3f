import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_SIZES } from '../../../shared/theme/metrics';
import { useOwnShipReference } from '../../traffic/hooks/useOwnShipReference';
import { buildScreenReaderButtonProps } from '../../traffic/utils/screenReaderButton';
import type { PlottedTarget } from '../../traffic/utils/targetAppearance';
import { describeTarget } from '../../traffic/utils/targetText';

/** Each element costs a render at every tick, and a longer list is outdated before it has been read out. */
const MAX_ELEMENT_COUNT = 8;

interface AccessibleTargetsProps {
  /** In order of urgency, from the centre of the parent. */
  targets: PlottedTarget[];
  onSelect(icaoHex: string): void;
}

/** The map draws its symbols as pixels, so invisible elements over them present them to a screen reader. */
export function AccessibleTargets({
  targets,
  onSelect,
}: AccessibleTargetsProps) {
  const { t } = useTranslation();
  const ownShip = useOwnShipReference();
  return targets
    .slice(0, MAX_ELEMENT_COUNT)
    .map(({ target, x, y }) => (
      <View
        key={target.icaoHex}
        style={[
          styles.target,
          { transform: [{ translateX: x }, { translateY: y }] },
        ]}
        {...buildScreenReaderButtonProps(
          t('map.symbol', { description: describeTarget(target, ownShip) }),
          () => onSelect(target.icaoHex),
        )}
      />
    ));
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: TOUCH_SIZES.flight,
    height: TOUCH_SIZES.flight,
    margin: -TOUCH_SIZES.flight / 2,
    pointerEvents: 'none',
  },
});
