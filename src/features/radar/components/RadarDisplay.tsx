import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { OPACITIES } from '../../../shared/theme/metrics';
import { useTheme } from '../../../shared/theme/theme';
import type { Size } from '../../../shared/types';
import { useDirectionDisplay } from '../../../store/hooks/useDirectionDisplay';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useSetting } from '../../../store/settingsStore';
import type { Target } from '../../../store/trafficStore';
import { SymbolPath } from '../../traffic/components/TargetSymbol';
import { OWN_SHIP_PATH } from '../../traffic/utils/targetAppearance';
import {
  COMPASS_BAND_WIDTH,
  computeRingLabelBox,
  listCompassBoxes,
  listCornerBoxes,
  OWN_SHIP_BOX,
} from '../utils/radarLayout';
import { CompassLetters } from './CompassLetters';
import { RadarFace } from './RadarFace';
import { RadarSweep } from './RadarSweep';
import { RadarTargets } from './RadarTargets';

interface RadarDisplayProps {
  size: Size;
  rangeNm: number;
  targets: Target[];
  selectedIcaoHex: string | null;
  onSelect(icaoHex: string | null): void;
}

/** Own-ship at the centre with its track up, or north up while it has no track. */
export function RadarDisplay({
  size,
  rangeNm,
  targets,
  ...selection
}: RadarDisplayProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cautionNm = useSetting('cautionNm');
  const warningNm = useSetting('warningNm');
  const { offsetDeg } = useDirectionDisplay();
  const ownShip = useFocusedStore(useOwnShipStore, state => state.ownShip);

  const radius = Math.min(size.width, size.height) / 2 - COMPASS_BAND_WIDTH;
  const view = { rangeNm, radius, upDeg: ownShip?.trackDeg ?? offsetDeg };
  const cautionRadius = (cautionNm / rangeNm) * radius;
  const ringLabelBox = ownShip && computeRingLabelBox(cautionRadius, radius);
  const compassBoxes = listCompassBoxes(radius, offsetDeg - view.upDeg);

  return (
    <View style={[styles.display, size, !ownShip && styles.dimmed]}>
      <RadarFace
        radius={radius}
        cautionRadius={cautionRadius}
        warningRadius={(warningNm / rangeNm) * radius}
        activeLevel={targets[0]?.alertLevel ?? 'none'}
      />
      {ownShip && <RadarSweep radius={radius} />}
      {ownShip && <CompassLetters key={radius} boxes={compassBoxes} />}
      {ringLabelBox && (
        <AppText
          variant="fixed"
          tone="caution"
          style={[
            styles.centered,
            { transform: [{ translateY: ringLabelBox.y }] },
          ]}
        >
          {t('traffic.distance', { distance: cautionNm })}
        </AppText>
      )}
      <View style={styles.centered}>
        <SymbolPath
          d={OWN_SHIP_PATH}
          fill={colors.text}
          stroke={colors.background}
        />
      </View>
      {/* A new key makes targets jump with the rings instead of gliding after them. */}
      <RadarTargets
        key={`${rangeNm}:${radius}`}
        targets={targets}
        view={view}
        size={size}
        obstacles={[
          OWN_SHIP_BOX,
          ...compassBoxes,
          ...listCornerBoxes(size),
          ...(ringLabelBox ? [ringLabelBox] : []),
        ]}
        {...selection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: OPACITIES.disabled },
  centered: { position: 'absolute' },
});
