import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HORIZON_COLORS } from '../../../shared/theme/horizonColors';
import { useTheme } from '../../../shared/theme/theme';
import { convertPolarToPoint } from '../../traffic/utils/screenGeometry';
import {
  BANK_TICK_LENGTH,
  type HorizonGeometry,
} from '../utils/horizonGeometry';

const MAX_BANK_DEG = 60;
const LINE_WIDTH = 2;
const TICK_BANKS_DEG = [10, 20, 30, 45, 60].flatMap(bankDeg => [
  -bankDeg,
  bankDeg,
]);

function formatPoint(bankDeg: number, radius: number): string {
  const { x, y } = convertPolarToPoint(bankDeg, radius);
  return `${x},${y}`;
}

function Scale({ geometry: { bankRadius } }: { geometry: HorizonGeometry }) {
  const { colors, palette } = useTheme();
  const extent = bankRadius + BANK_TICK_LENGTH;
  const arcStart = formatPoint(-MAX_BANK_DEG, bankRadius);
  const arcEnd = formatPoint(MAX_BANK_DEG, bankRadius);
  const arc = `M${arcStart}A${bankRadius},${bankRadius} 0 0 1 ${arcEnd}`;
  const ticks = TICK_BANKS_DEG.map(bankDeg => {
    const length = BANK_TICK_LENGTH * (bankDeg % 30 === 0 ? 1 : 0.55);
    const tickEnd = formatPoint(bankDeg, bankRadius + length);
    return `M${formatPoint(bankDeg, bankRadius)}L${tickEnd}`;
  });
  const marks = {
    d: arc + ticks.join(''),
    fill: 'none',
    strokeLinecap: 'round',
  } as const;
  return (
    <Svg
      width={2 * extent}
      height={extent}
      viewBox={`${-extent} ${-extent} ${2 * extent} ${extent}`}
      style={[styles.scale, { marginLeft: -extent, marginTop: -extent }]}
    >
      <Path
        {...marks}
        stroke={HORIZON_COLORS[palette].casing}
        strokeWidth={LINE_WIDTH + 2}
      />
      <Path {...marks} stroke={colors.text} strokeWidth={LINE_WIDTH} />
      <Path d={`M0,${-bankRadius}l-9,-14h18Z`} fill={colors.text} />
    </Svg>
  );
}

/** Turns with the horizon; the bank is read at the fixed pointer of `AircraftSymbol`. */
export const BankScale = memo(Scale);

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: '50%', top: '50%' },
});
