import { useTranslation } from 'react-i18next';

import { SectionHeading } from '../../../shared/components/SectionHeading';
import type { DatedReport } from '../../../store/weatherStore';
import { compareNewestFirst } from '../utils/reportOrder';
import { summarizeReport } from '../utils/summarizeReport';
import { EarlierReports } from './EarlierReports';
import { ForecastPeriods } from './ForecastPeriods';
import { ReportCard } from './ReportCard';

interface StationReportsProps {
  /** The reports of one station, in order of reception. */
  reports: DatedReport[];
  nowEpochMs: number;
}

export function StationReports({ reports, nowEpochMs }: StationReportsProps) {
  const { t } = useTranslation();
  // Reversed first, so that of two equal reports the later one leads, as in the list.
  const sorted = [...reports].reverse().sort(compareNewestFirst);
  const [metar, ...earlierMetars] = sorted.filter(row => row.kind === 'METAR');
  const [taf, ...earlierTafs] = sorted.filter(row => row.kind === 'TAF');
  return (
    <>
      {metar && (
        <>
          <SectionHeading title={t('weather.station.latest')} />
          <ReportCard
            report={metar}
            summary={summarizeReport(metar, nowEpochMs)}
            nowEpochMs={nowEpochMs}
          />
        </>
      )}
      {taf && (
        <>
          <SectionHeading title={t('weather.station.forecast')} />
          <ReportCard
            report={taf}
            summary={summarizeReport(taf, nowEpochMs)}
            nowEpochMs={nowEpochMs}
          >
            <ForecastPeriods report={taf} nowEpochMs={nowEpochMs} />
          </ReportCard>
        </>
      )}
      <EarlierReports
        title={t('weather.station.earlierMetars')}
        reports={earlierMetars}
        nowEpochMs={nowEpochMs}
      />
      <EarlierReports
        title={t('weather.station.earlierTafs')}
        reports={earlierTafs}
        nowEpochMs={nowEpochMs}
      />
    </>
  );
}
