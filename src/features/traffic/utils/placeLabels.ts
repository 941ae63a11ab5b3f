import type { Size } from '../../../shared/types';
import type { Target } from '../../../store/trafficStore';
import {
  buildSquare,
  computeOverlapArea,
  convertPolarToPoint,
  isCrossedByLine,
  isInside,
  isOverlappingAny,
  type Box,
  type Point,
} from './screenGeometry';
import {
  getSymbolKind,
  isThreat,
  SYMBOL_SIZE,
  SYMBOL_STYLES,
  type PlottedTarget,
} from './targetAppearance';
import { describeEmergency } from './targetText';

/** Names are dropped above this many targets, unless each still has `MIN_AREA_PER_NAME`, in dp². */
const MAX_NAMED_TARGET_COUNT = 10;
const MIN_AREA_PER_NAME = 160 * 160;
const UNFRAMED_SYMBOL_SIZE = 22;
const LABEL_GAP = 2;

/** The one side that is clear of the ring of a target without a bearing. */
const ABOVE = { x: 0, y: -1 };

/** Sides of a symbol, in order of preference. */
const SIDES: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  ABOVE,
  { x: 0, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

export interface LabelPlacement {
  box: Box;
  side: Point;
  hasName: boolean;
}

/** By `icaoHex`. A target with no room for a label has no entry. */
export type LabelPlacements = Map<string, LabelPlacement>;

export interface LabelLayout {
  /** Labels stay inside this box. */
  bounds: Box;
  /** Own-ship and the other fixed marks. */
  obstacles: Box[];
  measureLabel(target: Target, hasName: boolean): Size;
}

function getSymbolBox(plotted: PlottedTarget): Box {
  const { frame } = SYMBOL_STYLES[getSymbolKind(plotted.target)];
  return buildSquare(plotted, frame ? SYMBOL_SIZE : UNFRAMED_SYMBOL_SIZE);
}

/** The name of these targets is part of their warning or explanation. */
function isAlwaysNamed(target: Target): boolean {
  return (
    isThreat(target) ||
    target.kind === 'shadow' ||
    describeEmergency(target) !== null
  );
}

/** The values of `hasName` to try, in order. */
function listNameOptions(target: Target, isCrowded: boolean): boolean[] {
  if (isAlwaysNamed(target)) {
    return [true];
  }
  return isCrowded ? [false] : [true, false];
}

function listCandidates(
  plotted: PlottedTarget,
  hasName: boolean,
  sides: Point[],
  layout: LabelLayout,
): LabelPlacement[] {
  const { width, height } = layout.measureLabel(plotted.target, hasName);
  const clearance = getSymbolBox(plotted).width / 2 + LABEL_GAP;
  return sides.map(side => ({
    side,
    hasName,
    box: {
      width,
      height,
      x: plotted.x + side.x * (clearance + width / 2),
      y: plotted.y + side.y * (clearance + height / 2),
    },
  }));
}

function findLeastCovering(
  candidates: LabelPlacement[],
  takenBoxes: Box[],
): LabelPlacement | undefined {
  const areas = candidates.map(({ box }) =>
    takenBoxes.reduce((sum, taken) => sum + computeOverlapArea(box, taken), 0),
  );
  return candidates[areas.indexOf(Math.min(...areas))];
}

/**
 * Gives each target, in order of urgency, the first free side of its symbol.
 * A label keeps its previous side while that is free, so that it does not flicker.
 * A threat is always labelled, if need be where it covers the least.
 */
export function placeLabels(
  plottedTargets: PlottedTarget[],
  layout: LabelLayout,
  previous: LabelPlacements,
): LabelPlacements {
  const placements: LabelPlacements = new Map();
  const symbolBoxes = plottedTargets.map(getSymbolBox);
  const takenBoxes = [...layout.obstacles];
  const { width, height } = layout.bounds;
  const isCrowded =
    plottedTargets.length >
    Math.max(MAX_NAMED_TARGET_COUNT, (width * height) / MIN_AREA_PER_NAME);

  for (const plotted of plottedTargets) {
    const { target, rotationDeg, vectorLength } = plotted;
    const preferredSide =
      target.kind === 'bearingless'
        ? ABOVE
        : previous.get(target.icaoHex)?.side;
    const sides = preferredSide ? [preferredSide, ...SIDES] : SIDES;
    const vector = convertPolarToPoint(rotationDeg ?? 0, vectorLength);
    const candidates = listNameOptions(target, isCrowded)
      .flatMap(hasName => listCandidates(plotted, hasName, sides, layout))
      .filter(({ box }) => isInside(box, layout.bounds));
    const clearCandidates = candidates.filter(
      ({ box }) =>
        !isOverlappingAny(box, takenBoxes) &&
        !isCrossedByLine(box, plotted, vector),
    );
    const freeCandidate = clearCandidates.find(
      ({ box }) => !isOverlappingAny(box, symbolBoxes),
    );
    const placement = isAlwaysNamed(target)
      ? freeCandidate ??
        clearCandidates.at(0) ??
        findLeastCovering(candidates, takenBoxes)
      : freeCandidate;
    if (placement) {
      placements.set(target.icaoHex, placement);
      takenBoxes.push(placement.box);
    }
  }
  return placements;
}
