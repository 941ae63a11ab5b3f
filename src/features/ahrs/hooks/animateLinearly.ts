import {
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** An instrument moves whatever the system's reduce-motion setting is. */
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
