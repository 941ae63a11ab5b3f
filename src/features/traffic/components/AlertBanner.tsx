import type { ReactNode } from 'react';

import { useBannerKind } from '../hooks/useBannerKind';
import { AvailabilityBanner } from './AvailabilityBanner';
import { ThreatBanner } from './ThreatBanner';

interface AlertBannerProps {
  /** True on Radar, Map and AHRS. */
  isFlightScreen?: boolean;
  /** Rendered while there is no banner. */
  fallback?: ReactNode;
}

export function AlertBanner({
  isFlightScreen = true,
  fallback,
}: AlertBannerProps) {
  const kind = useBannerKind(isFlightScreen);
  if (kind === null) {
    return fallback;
  }
  return kind === 'alert' ? (
    <ThreatBanner />
  ) : (
    <AvailabilityBanner kind={kind} isDismissible={!isFlightScreen} />
  );
}
