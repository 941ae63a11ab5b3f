import type { ClearanceLevel } from './clearance';

export interface SilhouettePoint {
  x: number;
  y: number;
  level: ClearanceLevel;
}

export interface LevelPath {
  level: ClearanceLevel;
  /** SVG path data. */
  path: string;
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

/** The area between `points` and `bottomY`, as one path for each level. Levels meet halfway between points. */
export function buildLevelPaths(
  points: SilhouettePoint[],
  bottomY: number,
): LevelPath[] {
  const pathsByLevel = new Map<ClearanceLevel, string>();
  points.forEach(({ x, y, level }, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    let path = pathsByLevel.get(level) ?? '';
    if (previous?.level !== level) {
      const left = previous ?? { x, y };
      const leftX = (left.x + x) / 2;
      path += `M${formatPoint(leftX, bottomY)}L${formatPoint(
        leftX,
        (left.y + y) / 2,
      )}`;
    }
    path += `L${formatPoint(x, y)}`;
    if (next?.level !== level) {
      const right = next ?? { x, y };
      const rightX = (right.x + x) / 2;
      path += `L${formatPoint(rightX, (right.y + y) / 2)}L${formatPoint(
        rightX,
        bottomY,
      )}Z`;
    }
    pathsByLevel.set(level, path);
  });
  return Array.from(pathsByLevel, ([level, path]) => ({ level, path }));
}

export function buildSkylinePath(points: SilhouettePoint[]): string {
  return `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}
