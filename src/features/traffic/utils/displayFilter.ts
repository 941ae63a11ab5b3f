import type { Settings } from '../../../store/settingsSchema';
import type { Target } from '../../../store/trafficStore';
import { getThreatLevel } from './alertLevel';

const DISPLAY_BAND_FT = 3500;

/** The altitude filter hides neither a threat nor a target whose relative altitude is unknown. */
export function listDisplayedTargets(
  targets: Target[],
  trafficFilter: Settings['trafficFilter'],
): Target[] {
  return trafficFilter === 'all'
    ? targets
    : targets.filter(
        target =>
          Math.abs(target.relAltFt ?? 0) <= DISPLAY_BAND_FT ||
          getThreatLevel(target) !== 'none',
      );
}
