import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { TabHeader } from '../../../shared/components/TabHeader';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useWeatherStore } from '../../../store/weatherStore';
import { ReportBrowser } from '../components/ReportBrowser';

function WeatherContent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reports, storageStatus } = useFocusedStore(
    useWeatherStore,
    state => state,
  );

  if (reports.length > 0) {
    return (
      <ReportBrowser
        reports={reports}
        hasStorageFailed={storageStatus === 'failed'}
      />
    );
  }
  if (storageStatus === 'loading') {
    return <LoadingState message={t('weather.loading')} />;
  }
  return (
    <EmptyState
      icon="weather-cloudy-clock"
      title={t('weather.empty.title')}
      message={t('weather.empty.message')}
    >
      <Button
        kind="secondary"
        label={t('weather.empty.action')}
        onPress={() => navigation.navigate('ReceiverStatus')}
      />
    </EmptyState>
  );
}

export function WeatherScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('weather.title')} />
      <WeatherContent />
    </Screen>
  );
}
