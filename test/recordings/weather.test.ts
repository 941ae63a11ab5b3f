import { decodeMetar } from '../../src/features/weather/utils/decodeMetar';
import { decodeTaf } from '../../src/features/weather/utils/decodeTaf';
import { useWeatherStore } from '../../src/store/weatherStore';
import { loadReference, runRecording } from './support';

const RECORDING_NAMES = [
  'echouat-formation',
  'stratux-departure',
  'uavionix-cruise',
  'uplink-california',
  'uplink-recent-products',
  'uplink-stratux',
];

function formatTimeGroup(epochMs) {
  return (
    epochMs &&
    `${new Date(epochMs).toISOString().slice(8, 16).replace(/\D/g, '')}Z`
  );
}

function indexByText(rows) {
  return Object.fromEntries(rows.map(({ text, ...fields }) => [text, fields]));
}

describe.each(RECORDING_NAMES)('%s', name => {
  const { records } = loadReference(name, 'weather');
  let storedReports;
  let publishedReports;

  beforeAll(async () => {
    const { platform, services } = await runRecording(name);
    storedReports = await services.weather.readStoredReports();
    platform.clock.advanceBy(2500);
    publishedReports = useWeatherStore.getState().reports;
    services.stopServices();
  });

  test('stores exactly the reports that independent decoders found', () => {
    expect(storedReports).toHaveLength(records.length);
    expect(
      indexByText(
        storedReports.map(({ rawText, station, kind }) => ({
          text: rawText,
          station,
          kind,
        })),
      ),
    ).toEqual(
      indexByText(
        records.map(({ text, station, kind }) => ({
          text,
          station,
          kind: kind.startsWith('TAF') ? 'TAF' : 'METAR',
        })),
      ),
    );
  });

  test('reads the issue time of each report', () => {
    expect(
      indexByText(
        publishedReports.map(({ rawText, issuedAt }) => ({
          text: rawText,
          time: formatTimeGroup(issuedAt),
        })),
      ),
    ).toEqual(indexByText(records.map(({ text, time }) => ({ text, time }))));
  });

  test('decodes every change group of each TAF', () => {
    for (const report of publishedReports.filter(row => row.kind === 'TAF')) {
      const changeGroups =
        report.rawText.match(
          /\b(FM\d{6}|BECMG|PROB\d\d(\s+TEMPO)?|TEMPO)\b/g,
        ) ?? [];
      expect([report.rawText, decodeTaf(report)?.length]).toEqual([
        report.rawText,
        changeGroups.length + 1,
      ]);
    }
  });

  test('decodes the visibility of each METAR that has one', () => {
    const undecodedTexts = publishedReports
      .filter(({ kind, rawText }) => kind === 'METAR' && /\dSM\s/.test(rawText))
      .map(({ rawText }) => rawText)
      .filter(rawText => !decodeMetar(rawText)?.visibility);
    expect(undecodedTexts).toEqual([]);
  });
});
