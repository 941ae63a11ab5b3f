import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Readout } from '../../../shared/components/Readout';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { useTheme } from '../../../shared/theme/theme';
import { formatNumber } from '../../../shared/utils/format';
import { roundToStep } from '../../../shared/utils/math';
import { useDirectionDisplay } from '../../../store/hooks/useDirectionDisplay';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';

const ALTITUDE_STEP_FT = 10;

/** The width that the three large numerals need at a five-digit altitude, at font scale 1. */
const LARGE_NUMERALS_WIDTH = 236;

/** Ground speed, altitude and track. It has no padding of its own. */
export function OwnShipReadouts() {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const { formatDirection, referenceLetter } = useDirectionDisplay();
  const ownShip = useFocusedStore(useOwnShipStore, state => state.ownShip);
  const altitudeFt = ownShip?.mslAltFt ?? ownShip?.altFt ?? null;
  const isPressureAltitude = altitudeFt !== null && ownShip?.mslAltFt === null;
  const variant =
    size && size.width < LARGE_NUMERALS_WIDTH * fontScale ? 'title' : 'value';

  return (
    <View style={styles.row} onLayout={onLayout}>
      <Readout
        variant={variant}
        label={t('hud.groundSpeed')}
        value={formatNumber(ownShip?.gsKt ?? null)}
        unit={t('common.units.kt')}
      />
      <Readout
        variant={variant}
        align="center"
        label={t(isPressureAltitude ? 'hud.pressureAltitude' : 'hud.altitude')}
        value={formatNumber(
          altitudeFt === null
            ? null
            : roundToStep(altitudeFt, ALTITUDE_STEP_FT),
        )}
        unit={t('common.units.ft')}
      />
      <Readout
        variant={variant}
        align="flex-end"
        label={t('hud.track')}
        value={formatDirection(ownShip?.trackDeg ?? null)}
        unit={referenceLetter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
