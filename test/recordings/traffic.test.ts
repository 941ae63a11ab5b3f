import { useTrafficStore } from '../../src/store/trafficStore';
import { runRecording } from './support';

/** Returns the sounds of a recording, and each target as it was at each second. */
async function replayTraffic(name, tailNumber = 'N123AB') {
  const samples = [];
  const { platform, services } = await runRecording(name, {
    settings: { tailNumber },
    onSecond(t) {
      for (const target of useTrafficStore.getState().targets) {
        samples.push({ t, ...target });
      }
    },
  });
  services.stopServices();
  return { samples, sounds: platform.audio.sounds };
}

function listDistinctValues(samples, field) {
  return [...new Set(samples.map(sample => sample[field]))];
}

const isThreat = ({ alertLevel, converging }) =>
  alertLevel !== 'none' || converging;

describe('stratux-departure', () => {
  let replay;
  beforeAll(async () => {
    replay = await replayTraffic('stratux-departure');
  });

  test('2709B2 is a shadow throughout and never alerts', () => {
    const samples = replay.samples.filter(
      ({ icaoHex }) => icaoHex === '2709B2',
    );
    expect(listDistinctValues(samples, 'kind')).toEqual(['shadow']);
    expect(samples.filter(isThreat)).toEqual([]);
  });

  test('the only sounds are those of one caution', () => {
    expect(
      listDistinctValues(replay.samples.filter(isThreat), 'icaoHex'),
    ).toEqual(['270700']);
    expect(replay.sounds.map(({ level, text }) => level ?? text)).toEqual([
      'caution',
      "Traffic, two o'clock, two miles, 300 feet low",
      'caution',
    ]);
  });
});

test('echouat-formation: AD59DA warns from its first report to the end', async () => {
  const { samples } = await replayTraffic('echouat-formation');
  const partner = samples.filter(({ icaoHex }) => icaoHex === 'AD59DA');
  expect(partner).toHaveLength(76);
  expect(listDistinctValues(partner, 'alertLevel')).toEqual(['warning']);
});

test('uavionix-cruise: neither N95CH nor a report at 0, 0 becomes a target', async () => {
  const { samples, sounds } = await replayTraffic('uavionix-cruise', 'N95CH');
  expect(samples.length).toBeGreaterThan(0);
  expect(
    samples.filter(({ label, lat }) => label === 'N95CH' || lat === 0),
  ).toEqual([]);
  expect(sounds).toEqual([]);
});

test('stratux-ground: a parked receiver is silent', async () => {
  expect((await replayTraffic('stratux-ground')).sounds).toEqual([]);
});

test('stratux-gps-loss: the loss and the recovery are spoken', async () => {
  const { sounds } = await replayTraffic('stratux-gps-loss');
  expect(sounds.map(({ text }) => text)).toEqual([
    'Traffic unavailable',
    'Traffic restored',
  ]);
});

test('stratux-truncated-frames: the parked A20346 alerts only while it reports being airborne', async () => {
  const { samples } = await replayTraffic('stratux-truncated-frames');
  const neighbour = samples.filter(({ icaoHex }) => icaoHex === 'A20346');
  expect(listDistinctValues(neighbour, 'kind')).toEqual(['ground', 'airborne']);
  expect(listDistinctValues(neighbour.filter(isThreat), 'kind')).toEqual([
    'airborne',
  ]);
});
