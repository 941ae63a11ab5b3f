import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/theme';
import { RADIANS_PER_DEGREE } from '../../../shared/utils/units';
import {
  BANK_TICK_LENGTH,
  type HorizonGeometry,
} from '../utils/horizonGeometry';

const MAX_BANK_DEG = 60;
const TICK_BANKS_DEG = [10, 20, 30, 45, 60].flatMap(bankDeg => [
  -bankDeg,
  bankDeg,
]);

function formatPoint(bankDeg: number, radius: number): string {
  const bankRad = bankDeg * RADIANS_PER_DEGREE;
  return `${radius * Math.sin(bankRad)},${-radius * Math.cos(bankRad)}`;
}

function Scale({ geometry: { bankRadius } }: { geometry: HorizonGeometry }) {
  const { colors } = useTheme();
  const extent = bankRadius + BANK_TICK_LENGTH;
  const arc = `M${formatPoint(
    -MAX_BANK_DEG,
    bankRadius,
  )}A${bankRadius},${bankRadius} 0 0 1 ${formatPoint(
    MAX_BANK_DEG,
    bankRadius,
  )}`;
  const ticks = TICK_BANKS_DEG.map(bankDeg => {
    const length = BANK_TICK_LENGTH * (bankDeg % 30 === 0 ? 1 : 0.55);
    return `M${formatPoint(bankDeg, bankRadius)}L${formatPoint(
      bankDeg,
      bankRadius + length,
    )}`;
  });
  return (
    <Svg
      width={2 * extent}
      height={extent}
      viewBox={`${-extent} ${-extent} ${2 * extent} ${extent}`}
      style={[styles.scale, { marginLeft: -extent, marginTop: -extent }]}
    >
      <Path
        d={arc + ticks.join('')}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d={`M0,${-bankRadius}l-9,-14h18Z`} fill={colors.text} />
    </Svg>
  );
}

/** Turns with the horizon; the bank is read at the fixed pointer of `AircraftSymbol`. */
export const BankScale = memo(Scale);

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: '50%', top: '50%' },
});
