import type { EdgeInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from './createRequiredContext';

/** The insets of the whole window, for content in a portal above the tab bar. */
export const [WindowInsetsContext, useWindowInsets] =
  createRequiredContext<EdgeInsets>('WindowInsetsContext');
