import { useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { Offset } from '../../shared/utils/mercator';

/** How far the gesture in progress has moved and enlarged the drawing. */
export interface GestureTransform extends Offset {
  scale: number;
}

const IDENTITY: GestureTransform = { x: 0, y: 0, scale: 1 };

interface GestureOptions {
  isInteractive: boolean;
  onTap(point: Offset): void;
  onStart(): void;
  onEnd(transform: GestureTransform): void;
}

/** Joins a pan and a pinch into one gesture that ends when both have. */
export function usePlainGestures({
  isInteractive,
  onTap,
  onStart,
  onEnd,
}: GestureOptions) {
  const [transform, setTransform] = useState(IDENTITY);
  const progressRef = useRef({ activeCount: 0, transform: IDENTITY });

  function applyChange(x: number, y: number, scale: number) {
    const previous = progressRef.current.transform;
    progressRef.current.transform = {
      x: previous.x * scale + x,
      y: previous.y * scale + y,
      scale: previous.scale * scale,
    };
    setTransform(progressRef.current.transform);
  }

  function onActivate() {
    if (progressRef.current.activeCount++ === 0) {
      onStart();
    }
  }

  function onDeactivate() {
    if (--progressRef.current.activeCount === 0) {
      onEnd(progressRef.current.transform);
      progressRef.current.transform = IDENTITY;
      setTransform(IDENTITY);
    }
  }

  const pan = usePanGesture({
    enabled: isInteractive,
    disableReanimated: true,
    onActivate,
    onDeactivate,
    testID: 'plain-map-pan',
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => applyChange(changeX, changeY, 1),
  });
  const pinch = usePinchGesture({
    enabled: isInteractive,
    disableReanimated: true,
    onActivate,
    onDeactivate,
    testID: 'plain-map-pinch',
    onUpdate: ({ scaleChange }) => applyChange(0, 0, scaleChange),
  });
  const tap = useTapGesture({
    testID: 'plain-map-tap',
    disableReanimated: true,
    onActivate: ({ x, y }) => onTap({ x, y }),
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    tap,
  );
  return { gesture, transform };
}
