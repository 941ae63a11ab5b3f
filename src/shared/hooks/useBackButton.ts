import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePlatform } from './usePlatform';

/** Handles Android's back button while the screen is focused. Null leaves it to the navigator. */
export function useBackButton(onBack: (() => void) | null): void {
  const { backButton } = usePlatform();
  useFocusEffect(
    useCallback(
      () => (onBack ? backButton.interceptPresses(onBack) : undefined),
      [backButton, onBack],
    ),
  );
}
