import {
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Ignores the reduce-motion setting: the motion of an instrument is its data. */
export function animateLinearly(
  value: SharedValue<number>,
  target: number,
  durationMs: number,
): void {
  value.set(
    withTiming(target, {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    }),
  );
}
