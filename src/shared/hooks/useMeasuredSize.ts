import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../types';

/** The size of the view that is given `onLayout`; null before its first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen can report an empty layout.
    if (width > 0 && height > 0) {
      setSize(previous =>
        previous?.width === width && previous.height === height
          ? previous
          : { width, height },
      );
    }
  }, []);
  return [size, onLayout] as const;
}
