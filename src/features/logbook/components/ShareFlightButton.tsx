import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../../shared/hooks/usePlatform';
import type { Flight, TrackSample } from '../utils/flight';
import { shareFlight } from '../services/shareExports';
import { ShareButton } from './ShareButton';

interface ShareFlightButtonProps {
  flight: Flight;
  /** The whole track, not a simplified one. */
  points: TrackSample[];
}

export function ShareFlightButton({ flight, points }: ShareFlightButtonProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  return (
    <ShareButton
      label={t('logbook.share.flight')}
      message={t('logbook.share.flightMessage')}
      formats={['gpx', 'kml']}
      onShare={format => shareFlight(platform, format, flight, points)}
    />
  );
}
