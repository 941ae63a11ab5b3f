import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { StackHeader } from '../../../shared/components/StackHeader';
import type { RootScreenProps } from '../../../shared/routes';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useWeatherStore } from '../../../store/weatherStore';
import { StationReports } from '../components/StationReports';
import { useSampledOwnShip } from '../hooks/useSampledOwnShip';
import { formatStationDistance, joinDetails } from '../utils/formatReport';
import { getStationDetails } from '../utils/reportRows';

export function WeatherStationScreen({
  route,
}: RootScreenProps<'WeatherStation'>) {
  const { t } = useTranslation();
  const { station } = route.params;
  const { nowEpochMs, position } = useSampledOwnShip();
  const allReports = useFocusedStore(useWeatherStore, state => state.reports);
  const reports = allReports.filter(report => report.station === station);
  const { stationName, distanceNm } = getStationDetails(station, position);

  return (
    <Screen>
      <StackHeader
        title={joinDetails([
          station,
          distanceNm !== null && formatStationDistance(distanceNm),
        ])}
      />
      {reports.length > 0 ? (
        <ScrollContent>
          {stationName !== null && <AppText>{stationName}</AppText>}
          <StationReports reports={reports} nowEpochMs={nowEpochMs} />
        </ScrollContent>
      ) : (
        <EmptyState
          icon="weather-cloudy-clock"
          title={t('weather.station.expiredTitle', { station })}
          message={t('weather.station.expiredMessage')}
        />
      )}
    </Screen>
  );
}
