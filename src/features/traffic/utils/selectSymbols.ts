import type { Target } from '../../../store/trafficStore';
import { buildSquare, isOverlappingAny } from './screenGeometry';
import {
  getSymbolKind,
  isThreat,
  SYMBOL_SIZE,
  type PlottedTarget,
} from './targetAppearance';
import { describeEmergency } from './targetText';

/** More symbols than this are not legible on a phone. */
export const MAX_SYMBOL_COUNT = 30;
/** Bounds the overlap tests, and keeps free space from going to the least relevant targets. */
const MAX_CANDIDATE_COUNT = 3 * MAX_SYMBOL_COUNT;
/** Dots that share a cell of this size, in dp, are drawn once. */
const DOT_CELL_SIZE = 10;
/** Exceeds the number of cells across any display. */
const CELLS_PER_ROW = 4096;

/** The proportion of the default alert rings: 1 NM to 500 ft. */
const FEET_PER_EQUIVALENT_NM = 500;
/** Keeps two targets of similar separation from exchanging symbol and dot at every tick. */
const HYSTERESIS_NM = 1;
/** Ranks the targets that cannot alert behind all others. */
const INACTIVE_PENALTY_NM = 1000;

/** Both lists keep the order of the input. */
export interface SymbolSelection<Plotted> {
  symbols: Plotted[];
  dots: Plotted[];
}

function isAlwaysSymbol(target: Target): boolean {
  return (
    isThreat(target) ||
    target.kind === 'bearingless' ||
    describeEmergency(target) !== null
  );
}

function computeSeparationNm(target: Target, wasSymbol: boolean): number {
  return (
    (target.distanceNm ?? 0) +
    Math.abs(target.relAltFt ?? 0) / FEET_PER_EQUIVALENT_NM +
    (getSymbolKind(target) === 'traffic' ? 0 : INACTIVE_PENALTY_NM) -
    (wasSymbol ? HYSTERESIS_NM : 0)
  );
}

function keepFirstInEachCell<Plotted extends PlottedTarget>(
  dots: Plotted[],
): Plotted[] {
  const occupiedCells = new Set<number>();
  return dots.filter(({ x, y }) => {
    const cell =
      Math.round(y / DOT_CELL_SIZE) * CELLS_PER_ROW +
      Math.round(x / DOT_CELL_SIZE);
    const isFirst = !occupiedCells.has(cell);
    occupiedCells.add(cell);
    return isFirst;
  });
}

/**
 * On a crowded display, gives symbols to the targets with the least separation
 * that overlap no other symbol. The rest are dots, so that no part of the sky
 * looks empty. Threats, emergencies and the selected target are always symbols.
 */
export function selectSymbols<Plotted extends PlottedTarget>(
  plottedTargets: Plotted[],
  selectedIcaoHex: string | null,
  previousIcaoHexes: Set<string>,
): SymbolSelection<Plotted> {
  if (plottedTargets.length <= MAX_SYMBOL_COUNT) {
    return { symbols: plottedTargets, dots: [] };
  }

  const symbols = new Set<Plotted>();
  const candidates = [];
  for (const plotted of plottedTargets) {
    const { target } = plotted;
    if (target.icaoHex === selectedIcaoHex || isAlwaysSymbol(target)) {
      symbols.add(plotted);
    } else {
      const wasSymbol = previousIcaoHexes.has(target.icaoHex);
      candidates.push({
        plotted,
        separationNm: computeSeparationNm(target, wasSymbol),
      });
    }
  }

  const symbolBoxes = Array.from(symbols, plotted =>
    buildSquare(plotted, SYMBOL_SIZE),
  );
  candidates.sort((first, second) => first.separationNm - second.separationNm);
  for (const { plotted } of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    if (symbols.size >= MAX_SYMBOL_COUNT) {
      break;
    }
    const box = buildSquare(plotted, SYMBOL_SIZE);
    if (!isOverlappingAny(box, symbolBoxes)) {
      symbols.add(plotted);
      symbolBoxes.push(box);
    }
  }
  return {
    symbols: plottedTargets.filter(plotted => symbols.has(plotted)),
    dots: keepFirstInEachCell(
      plottedTargets.filter(plotted => !symbols.has(plotted)),
    ),
  };
}
