import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../shared/theme/createStyles';
import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { RADII, SPACING } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import { formatNumber } from '../../../shared/utils/format';
import { roundToStep } from '../../../shared/utils/math';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import type { HorizonGeometry } from '../utils/horizonGeometry';
import { FlaggedReadout } from './FlaggedReadout';

const ALTITUDE_STEP_FT = 10;
/** The width at font scale 1 from which a large five-digit altitude clears the aircraft symbol. */
const LARGE_NUMERALS_WIDTH = 310;

interface SideReadoutsProps {
  geometry: HorizonGeometry;
  pressureAltFt: number | null;
}

/** Ground speed and pressure altitude, on either side of the aircraft symbol. */
export function SideReadouts({ geometry, pressureAltFt }: SideReadoutsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useTheme();
  const gsKt = useFocusedStore(
    useOwnShipStore,
    ({ ownShip }) => ownShip?.gsKt ?? null,
  );
  const variant =
    geometry.width < LARGE_NUMERALS_WIDTH * fontScale ? 'title' : 'value';
  return (
    <View style={[styles.row, { height: 2 * geometry.centerY }]}>
      <FlaggedReadout
        variant={variant}
        align="center"
        style={styles.box}
        label={t('ahrs.groundSpeed')}
        value={gsKt === null ? null : formatNumber(gsKt)}
      />
      <FlaggedReadout
        variant={variant}
        align="center"
        style={styles.box}
        label={t('ahrs.pressureAltitude')}
        value={
          pressureAltFt === null
            ? null
            : formatNumber(roundToStep(pressureAltFt, ALTITUDE_STEP_FT))
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ palette }) => ({
  row: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  box: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: HORIZON_COLORS[palette].readout,
  },
}));
