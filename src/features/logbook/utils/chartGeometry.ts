import { scaleLinear, scaleTime, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { DebriefTrack } from './debriefTrack';
import type { TrackSample } from './flight';
import type { ProfileField } from './reduceTrack';

/** Room for the value labels, in dp. */
const AXIS_WIDTH = 38;
/** Keeps the last time label and the last marks inside the card. */
const RIGHT_MARGIN = 12;
const TIME_LABEL_SPACING = 56;

/** Sizes are in dp. The margins hold half a label, or the event marks. */
export const PLOT_LAYOUTS = {
  altFt: { height: 124, top: 18, bottom: 14, minMaximum: 500, tickCount: 3 },
  gsKt: { height: 62, top: 8, bottom: 8, minMaximum: 50, tickCount: 2 },
};

export type ChartScale = ScaleLinear<number, number>;

export interface PlotGeometry {
  valueScale: ChartScale;
  ticks: number[];
  /** SVG path data, interrupted where the value is unknown. Empty if none is known. */
  linePath: string;
  areaPath: string;
}

export function buildTimeScale(track: DebriefTrack, width: number): ChartScale {
  return scaleLinear(
    [track.startAt, track.endAt],
    [AXIS_WIDTH, width - RIGHT_MARGIN],
  ).clamp(true);
}

/** Round local times, on whole minutes, whose labels fit side by side. */
export function listTimeTicks(timeScale: ChartScale): number[] {
  const [left, right] = timeScale.range();
  const times = scaleTime(timeScale.domain(), [left, right])
    .ticks((right - left) / TIME_LABEL_SPACING)
    .filter(date => date.getSeconds() === 0 && date.getMilliseconds() === 0)
    .map(Number);
  const stride =
    times.length > 1
      ? Math.ceil(
          TIME_LABEL_SPACING / (timeScale(times[1]) - timeScale(times[0])),
        )
      : 1;
  return times.filter((_, index) => index % stride === 0);
}

export function buildPlotGeometry(
  track: DebriefTrack,
  field: ProfileField,
  timeScale: ChartScale,
): PlotGeometry {
  const { height, top, bottom, minMaximum, tickCount } = PLOT_LAYOUTS[field];
  const points = track.profiles[field];
  const values = points.flatMap(point => point[field] ?? []);
  const minimum = values.length > 0 ? Math.min(...values) : 0;
  const maximum = Math.max(minMaximum, ...values);
  // An axis from sea level would spend its height on altitudes below the airfield.
  const isFarFromZero = field === 'altFt' && minimum > maximum / 5;
  const floor = isFarFromZero
    ? Math.min(minimum, maximum - minMaximum)
    : Math.min(minimum, 0);
  const valueScale = scaleLinear([floor, maximum], [height - bottom, top]);

  const isKnown = (point: TrackSample) => point[field] !== null;
  const getX = (point: TrackSample) => timeScale(point.t);
  const getY = (point: TrackSample) => valueScale(point[field] ?? floor);
  return {
    valueScale,
    ticks: valueScale.ticks(tickCount),
    linePath: line(getX, getY).defined(isKnown)(points) ?? '',
    areaPath: area(getX, height - bottom, getY).defined(isKnown)(points) ?? '',
  };
}
