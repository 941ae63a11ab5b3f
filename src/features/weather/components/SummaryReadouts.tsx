import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import type { ReportKind } from '../../../store/weatherStore';
import { computeFlightCategory } from '../utils/conditions';
import type { ReportSummary } from '../utils/summarizeReport';
import { ConditionReadouts } from './ConditionReadouts';

interface SummaryReadoutsProps {
  kind: ReportKind;
  summary: ReportSummary;
}

/** A forecast is labelled, so that it is not taken for an observation. */
export function SummaryReadouts({ kind, summary }: SummaryReadoutsProps) {
  const { t } = useTranslation();
  const { conditions, deterioration } = summary;
  return (
    <>
      {kind === 'TAF' && (
        <AppText variant="label" tone="accent">
          {t('weather.forecast.label')}
        </AppText>
      )}
      <ConditionReadouts conditions={conditions} />
      {deterioration && (
        <AppText variant="caption" weight="heavy" tone="caution">
          {t('weather.forecast.deterioration', {
            category: computeFlightCategory(deterioration.conditions),
            time: formatLocalTime(deterioration.endsAt, 'minute'),
          })}
        </AppText>
      )}
    </>
  );
}
