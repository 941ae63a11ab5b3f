import { useEffect, useState } from 'react';

import { usePlatform } from '../../../shared/hooks/usePlatform';

/** Checks again on return to the foreground, since voices are installed in the system settings. */
export function useHasOfflineVoice(): boolean {
  const { lifecycle, speech } = usePlatform();
  const [hasOfflineVoice, setHasOfflineVoice] = useState(true);

  useEffect(() => {
    function checkVoice() {
      speech
        .hasOfflineVoice()
        .then(setHasOfflineVoice, () => setHasOfflineVoice(false));
    }

    checkVoice();
    return lifecycle.watchForeground(isForeground => {
      if (isForeground) {
        checkVoice();
      }
    });
  }, [lifecycle, speech]);

  return hasOfflineVoice;
}
