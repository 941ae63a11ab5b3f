import { TOUCH_SIZES } from '../../../shared/theme/metrics';
import type { LabelPlacements } from './placeLabels';
import { areOverlapping, buildSquare, type Point } from './screenGeometry';
import type { PlottedTarget } from './targetAppearance';

/** The target whose label is under `tap`, or else the nearest symbol within a touch target's reach. */
export function findTappedTarget(
  tap: Point,
  plottedTargets: PlottedTarget[],
  labels: LabelPlacements,
): string | null {
  for (const [icaoHex, { box }] of labels) {
    if (areOverlapping(box, buildSquare(tap, 0))) {
      return icaoHex;
    }
  }

  let nearest: string | null = null;
  let nearestDistance = TOUCH_SIZES.flight * Math.SQRT1_2;
  for (const { x, y, target } of plottedTargets) {
    const distance = Math.hypot(x - tap.x, y - tap.y);
    if (distance < nearestDistance) {
      nearest = target.icaoHex;
      nearestDistance = distance;
    }
  }
  return nearest;
}
