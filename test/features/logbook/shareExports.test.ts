import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parseCsv } from 'csv-parse/sync';

import {
  shareFlight,
  shareLogbook,
} from '../../../src/features/logbook/services/shareExports';
import { buildBackupFlight } from '../../support/backupFiles';
import { createTestPlatform } from '../../support/startTestServices';

function buildFlight(overrides) {
  return buildBackupFlight('a', {
    tailNumber: 'N123AB',
    landingCount: 2,
    durationMs: 5_400_000,
    ...overrides,
  });
}

describe.each([
  ['gpx', gpx, 'desc'],
  ['kml', kml, 'description'],
])('%s', (format, convertToGeoJson, notesProperty) => {
  async function exportFlight(flight) {
    const platform = createTestPlatform();
    await shareFlight(platform, format, flight, flight.points);
    const [{ name, text }] = platform.files.sharedFiles;
    const document = new DOMParser({
      onError: onWarningStopParsing,
    }).parseFromString(text, 'text/xml');
    const [feature] = convertToGeoJson(document).features;
    return { name, text, document, ...feature };
  }

  it('is read back with the same positions, altitudes and times', async () => {
    const flight = buildFlight({ pointCount: 600 });
    const { geometry, properties } = await exportFlight(flight);

    expect(geometry.coordinates).toEqual(
      flight.points.map(({ lat, lon, altFt }) => [
        lon,
        lat,
        expect.closeTo(altFt * 0.3048, 1.9),
      ]),
    );
    expect(properties.coordinateProperties.times.map(Date.parse)).toEqual(
      flight.points.map(({ t }) => t),
    );
    expect(properties.name).toBe('2027-01-09 N123AB KGFK – KFAR');
  });

  it('omits an unknown altitude', async () => {
    const flight = buildFlight();
    flight.points[0].altFt = null;

    expect((await exportFlight(flight)).geometry.coordinates[0]).toEqual([
      -97.18, 47.95,
    ]);
  });

  it('writes a coordinate near 0 without an exponent', async () => {
    const flight = buildFlight();
    flight.points[0].lon = 1e-7;

    expect((await exportFlight(flight)).text).toContain('0.0000001');
  });

  it.each([
    '</desc></description><b a="1">&amp; ]]> \'',
    '<trackPlaceholder></trackPlaceholder>',
    'first\r\nsecond\u2028東京 🛩 $& مرحبا',
  ])('keeps %j as text', async notes => {
    const { properties } = await exportFlight(buildFlight({ notes }));

    expect(properties[notesProperty]).toBe(notes);
  });

  it('replaces the characters that XML forbids', async () => {
    const flight = buildFlight({ depLabel: 'a\0b\x1bc\ud83dd\uffff' });
    const platform = createTestPlatform();
    await shareFlight(platform, format, flight, flight.points);

    expect(platform.files.sharedFiles[0].text).toContain(
      'a\ufffdb\ufffdc\ufffdd\ufffd',
    );
  });

  it('keeps labels out of the file name', async () => {
    const { name } = await exportFlight(buildFlight({ depLabel: '../x' }));

    expect(name).toMatch(new RegExp(`^tallyho-flight-[\\d-]+\\.${format}$`));
  });

  it('is well-formed for a flight without points', async () => {
    const { document } = await exportFlight(buildFlight({ pointCount: 0 }));

    expect(document.documentElement.tagName).toBe(format);
  });
});

describe('csv', () => {
  async function exportRows(flights) {
    const platform = createTestPlatform();
    await shareLogbook(platform, flights);
    const [{ text }] = platform.files.sharedFiles;
    return parseCsv(text, { bom: true, columns: true });
  }

  it('is read back with one row for each flight', async () => {
    const notes = 'Crosswind, "gusty"\n東京';
    const rows = await exportRows(Array(300).fill(buildFlight({ notes })));

    expect(rows).toHaveLength(300);
    expect(rows[299]).toMatchObject({
      'Date (UTC)': '2027-01-09',
      Aircraft: 'N123AB',
      From: 'KGFK',
      'Landing (UTC)': '2027-01-09T15:10:00.000Z',
      'Duration (h)': '1.5',
      Landings: '2',
      'From longitude': '-97.18',
      Notes: notes,
    });
  });

  it('leaves unknown values empty', async () => {
    const unknown = { landingAt: null, maxAltFt: null, landingCount: null };

    expect(await exportRows([buildFlight(unknown)])).toMatchObject([
      { 'Landing (UTC)': '', 'Maximum altitude (ft)': '', Landings: '' },
    ]);
  });

  it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', ' =1', '=1\n+2', '＝1'])(
    'prefixes %j with an apostrophe in each text column',
    async text => {
      const fields = ['id', 'tailNumber', 'depLabel', 'arrLabel', 'notes'];
      const [row] = await exportRows([
        buildFlight(Object.fromEntries(fields.map(field => [field, text]))),
      ]);

      expect(
        Object.values(row).filter(cell => cell === `'${text}`),
      ).toHaveLength(fields.length);
    },
  );
});
