import { diagnoseLink } from '../../src/features/preflight/utils/diagnoseLink';
import { computeTurnDeg } from '../../src/shared/utils/angles';
import { useAttitudeStore } from '../../src/store/attitudeStore';
import { useOwnShipStore } from '../../src/store/ownShipStore';
import { useReceiverStore } from '../../src/store/receiverStore';
import { decodeMessages, parseHex } from '../support/decodeMessages';
import { loadRecording, loadReference, runRecording } from './support';

const RECORDING_NAMES = [
  'echouat-formation',
  'stratux-departure',
  'stratux-gps-loss',
  'stratux-ground',
  'stratux-truncated-frames',
  'uavionix-cruise',
];
const USED_MESSAGE_IDS = [0x00, 0x07, 0x0a, 0x0b, 0x14, 0x4c, 0x53, 0x65, 0xcc];
/** One recording starts with an 11 s gap, and one with heartbeats only. */
const LINK_START_MS = 11_000;
const TRACK_TYPES = ['invalid', 'trueTrack', 'magneticHeading', 'trueHeading'];

function buildExpectedReport(fields) {
  const trackType = TRACK_TYPES[fields.misc & 0x03];
  return {
    address: parseInt(fields.address, 16),
    addressType: fields.address_type,
    hasPosition: [fields.latitude_deg, fields.longitude_deg, fields.nic].some(
      Boolean,
    ),
    lat: expect.closeTo(fields.latitude_deg, 5),
    lon: expect.closeTo(fields.longitude_deg, 5),
    altFt: fields.altitude_ft,
    isAirborne: (fields.misc & 0x08) !== 0,
    isExtrapolated: (fields.misc & 0x04) !== 0,
    nic: fields.nic,
    nacp: fields.nacp,
    gsKt: fields.ground_speed_kt,
    vsFpm: fields.vertical_speed_fpm,
    trackDeg: trackType === 'invalid' ? null : fields.track_field_deg,
    trackType,
    emitterCategory: fields.emitter_category,
    callsign: fields.callsign,
    emergencyCode: fields.emergency_code,
  };
}

function buildExpectedValue({ id, fields }) {
  switch (id) {
    case '0x00':
      return { isGpsValid: fields.gps_valid };
    case '0x0A':
    case '0x14':
      return buildExpectedReport(fields);
    case '0x0B':
      return fields.geometric_altitude_ft;
    default:
      return expect.objectContaining({
        rollDeg: fields.roll_deg,
        pitchDeg: fields.pitch_deg,
      });
  }
}

describe.each(RECORDING_NAMES)('%s', name => {
  const reference = loadReference(name, 'expected');
  let decoded;

  beforeAll(() => {
    const { events } = loadRecording(name);
    decoded = decodeMessages(events.flatMap(event => event.datagram ?? []));
  });

  test('frame counts by ID equal the reference', () => {
    // The reference lists the sub-IDs of 0x65 apart, as "0x65/0" and "0x65/1".
    const expectedCounts = USED_MESSAGE_IDS.map(messageId =>
      Object.entries(reference.message_counts)
        .filter(([id]) => parseInt(id, 16) === messageId)
        .reduce((sum, [, count]) => sum + count, 0),
    );
    expect(USED_MESSAGE_IDS.map(id => decoded.counts.countsById[id])).toEqual(
      expectedCounts,
    );
  });

  test('every other frame of the reference is rejected or skipped', () => {
    const { countsById, rejectedFrameCount } = decoded.counts;
    expect(
      countsById.reduce((sum, count) => sum + count) + rejectedFrameCount,
    ).toBe(reference.valid_frame_count + reference.rejected_frame_count);
    expect(rejectedFrameCount).toBeLessThanOrEqual(
      reference.rejected_frame_count,
    );
  });

  test('traffic statistics equal the reference', () => {
    const reports = decoded.messages
      .filter(({ kind }) => kind === 'trafficReport')
      .map(({ value }) => value);
    const countReports = predicate => reports.filter(predicate).length;
    const counts = {
      altitude_invalid: countReports(report => report.altFt === null),
      extrapolated: countReports(report => report.isExtrapolated),
      on_ground: countReports(report => !report.isAirborne),
      position_zero: countReports(report => !report.hasPosition),
      track_invalid: countReports(report => report.trackDeg === null),
    };
    for (const { addressType } of reports) {
      const key = `address_type_${addressType}`;
      counts[key] = (counts[key] ?? 0) + 1;
    }
    expect(counts).toEqual(reference.traffic_counts);
    expect(new Set(reports.map(report => report.address)).size).toBe(
      reference.traffic_address_count,
    );
  });

  test('each sample decodes to the reference fields', () => {
    const { messages } = decodeMessages(
      reference.samples.map(sample => parseHex(sample.frame_hex)),
    );
    expect(messages.map(({ value }) => value)).toEqual(
      reference.samples.map(buildExpectedValue),
    );
  });

  test('the link is diagnosed as working once it has started', async () => {
    const diagnoses = new Set();
    const { services } = await runRecording(name, {
      onSecond(t) {
        if (t >= LINK_START_MS) {
          diagnoses.add(diagnoseLink(useReceiverStore.getState()));
        }
      },
    });
    services.stopServices();
    expect([...diagnoses]).toEqual(['working']);
  });
});

test('stratux-departure: firmware 1.4 gives field elevation when parked and a heading along the track', async () => {
  const samples = new Map();
  const { services } = await runRecording('stratux-departure', {
    onSecond(t) {
      samples.set(t, {
        ...useOwnShipStore.getState(),
        ...useAttitudeStore.getState(),
      });
    },
  });
  services.stopServices();
  const parked = samples.get(20_000).ownShip;
  const cruise = samples.get(1_200_000);
  expect(parked.isAltitudeApproximate).toBe(false);
  expect(parked.mslAltFt).toBeCloseTo(710, -2);
  expect(
    Math.abs(
      computeTurnDeg(cruise.attitude.headingDeg, cruise.ownShip.trackDeg),
    ),
  ).toBeLessThan(15);
});
