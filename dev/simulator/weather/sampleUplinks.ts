import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/shared/utils/units';
import { encodeTextUplinkFrames } from './encodeUplink';

/** Within one interval the texts repeat, as those of a ground station do. */
const OBSERVATION_INTERVAL_MS = 20 * MS_PER_MINUTE;
const FORECAST_INTERVAL_MS = 6 * MS_PER_HOUR;
const FORECAST_LEAD_MS = 35 * MS_PER_MINUTE;

const OBSERVATIONS: [prefix: string, ageMinutes: number, body: string][] = [
  ['METAR KSQL', 7, '31012KT 10SM FEW025 16/08 A3004'],
  ['METAR KHAF', 25, 'AUTO 28009G17KT 2SM BR OVC007 12/11 A3005 RMK AO2'],
  ['METAR KSFO', 124, '27006KT 4SM BR OVC009 11/10 A3002 RMK AO2'],
  ['METAR KSFO', 64, '28011KT 8SM BKN015 13/10 A3003 RMK AO2'],
  ['METAR KSFO', 4, '29015KT 10SM FEW012 BKN022 14/09 A3004 RMK AO2 SLP172'],
  ['METAR KPAO', 13, '33008KT 10SM SKC 17/08 A3003'],
  ['METAR KOAK', 7, '27012KT 10SM SCT020 BKN200 15/09 A3004 RMK AO2'],
  ['METAR KHWD', 6, '28010KT 250V310 5SM HZ SCT018 15/09 A3005 RMK AO2'],
  ['METAR KSJC', 7, 'VRB04KT 10SM FEW035 18/07 A3002 RMK AO2'],
  ['METAR KLVK', 107, '00000KT 10SM CLR 13/04 A3001 RMK AO2'],
  ['SPECI KAPC', 2, '20004KT 1/2SM FG VV002 09/09 A3005 RMK AO2'],
  ['METAR KWVI', 7, 'AUTO 22005KT 1 1/2SM -RA BR OVC012 12/11 A3006 RMK AO2'],
];

/** "DDHHMM" in UTC. */
function formatTimeGroup(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(8, 16).replace(/\D/g, '');
}

function buildObservations(epochMs: number): string[] {
  const cycleMs = epochMs - (epochMs % OBSERVATION_INTERVAL_MS);
  return OBSERVATIONS.map(([prefix, ageMinutes, body]) => {
    const time = formatTimeGroup(cycleMs - ageMinutes * MS_PER_MINUTE);
    return `${prefix} ${time}Z ${body}=`;
  });
}

function buildForecasts(epochMs: number): string[] {
  const startMs = epochMs - (epochMs % FORECAST_INTERVAL_MS);
  const formatHour = (offsetHours: number) =>
    formatTimeGroup(startMs + offsetHours * MS_PER_HOUR).slice(0, 4);
  const issueTime = formatTimeGroup(startMs - FORECAST_LEAD_MS);
  const times = `${issueTime}Z ${formatHour(0)}/${formatHour(24)}`;
  return [
    [
      `TAF KSFO ${times} 29014KT P6SM BKN022`,
      `FM${formatHour(3)}00 28018G26KT P6SM FEW020`,
      `FM${formatHour(10)}00 27008KT 5SM BR OVC008`,
      `TEMPO ${formatHour(14)}/${formatHour(18)} 1/2SM FG VV002`,
      `FM${formatHour(20)}00 VRB04KT P6SM SCT015`,
    ],
    [
      `TAF KOAK ${times} 27012KT P6SM SCT020`,
      `FM${formatHour(9)}00 26006KT P6SM OVC012`,
    ],
    [
      `TAF KSJC ${times} 32008KT P6SM FEW035`,
      `FM${formatHour(12)}00 VRB03KT P6SM BKN025`,
    ],
  ].map(lines => `${lines.join('\n     ')}=`);
}

/** Uplink frames with reports of every flight category around San Francisco Bay, current at `epochMs`. */
export function buildSampleUplinkFrames(epochMs: number): Uint8Array[] {
  return encodeTextUplinkFrames([
    ...buildObservations(epochMs),
    ...buildForecasts(epochMs),
  ]);
}
