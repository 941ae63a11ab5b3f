import {
  buildHeadOnTarget,
  CAUTION_TARGET,
  getTraffic,
  startFlight,
  WARNING_TARGET,
} from '../../support/startFlight';

const CLEAR_TARGET = { distanceNm: 3 };
const CAUTION_CALL_OUT = "Traffic, three o'clock, two miles, 400 feet high";
const WARNING_CALL_OUT = "Traffic, three o'clock, one mile, 300 feet high";
/** Further than 1.5 NM, at which rounding could give either mile count. */
const SPOKEN_CAUTION_TARGET = { ...CAUTION_TARGET, distanceNm: 1.8 };

let flight;
beforeEach(async () => {
  flight = await startFlight();
});

describe('tones', () => {
  test('each rise sounds within the call that delivers its datagram', () => {
    flight.sendReports(CAUTION_TARGET);
    flight.sendReports(WARNING_TARGET);
    expect(flight.listTones()).toEqual(['caution', 'warning']);
  });

  test('a rise caused by an own-ship report sounds within that call', () => {
    flight.sendTargets(WARNING_TARGET);
    flight.sendReports();
    expect(flight.listTones()).toEqual(['warning']);
  });

  test('rises in one datagram give one tone, the highest', async () => {
    await flight.flySeconds(
      2,
      { ...CAUTION_TARGET, address: 11 },
      WARNING_TARGET,
    );
    expect(flight.listTones()).toEqual(['warning']);
  });

  test('rises in a burst of datagrams give one tone', async () => {
    flight.sendReports(WARNING_TARGET);
    await flight.advanceClock(20);
    await flight.flySeconds(2, { ...WARNING_TARGET, address: 11 });
    expect(flight.listTones()).toEqual(['warning']);
  });

  test('a later rise of another target sounds at once', async () => {
    await flight.flySeconds(1, WARNING_TARGET);
    flight.sendReports({ ...CAUTION_TARGET, address: 11 });
    expect(flight.listTones()).toEqual(['warning', 'caution']);
  });

  test('a tone repeats every 10 s while the target is not moving away', async () => {
    await flight.flySeconds(25, CAUTION_TARGET);
    expect(flight.listToneTimes()).toEqual([0, 10_000, 20_000]);
  });

  test('each target repeats on its own interval', async () => {
    await flight.flySeconds(4, CAUTION_TARGET);
    await flight.flySeconds(21, CAUTION_TARGET, {
      ...CAUTION_TARGET,
      address: 11,
    });
    expect(flight.listToneTimes()).toEqual([
      0, 4000, 10_000, 14_000, 20_000, 24_000,
    ]);
  });

  test('a repeat shares a tone that is still playing', async () => {
    const secondTarget = { ...CAUTION_TARGET, address: 11 };
    flight.sendReports(CAUTION_TARGET);
    await flight.advanceClock(500);
    await flight.flySeconds(12, CAUTION_TARGET, secondTarget);
    expect(flight.listToneTimes()).toEqual([0, 500, 10_000]);
  });

  test.each([0, null])(
    'a tone does not repeat for a receding target with trackDeg=%p',
    async trackDeg => {
      await flight.flySeconds(25, elapsedSec => ({
        distanceNm: 1.2 + elapsedSec / 100,
        bearingDeg: 0,
        gsKt: 136,
        trackDeg,
      }));
      expect(flight.listTones()).toEqual(['caution']);
    },
  );

  test('a return to the sounded level waits 10 s', async () => {
    await flight.flySeconds(2, CAUTION_TARGET);
    await flight.flySeconds(2, CLEAR_TARGET);
    await flight.flySeconds(8, CAUTION_TARGET);
    expect(flight.listToneTimes()).toEqual([0, 10_000]);
  });

  test('a new entry after 10 s sounds at once, even while moving away', async () => {
    await flight.flySeconds(2, CAUTION_TARGET);
    await flight.flySeconds(10, CLEAR_TARGET);
    flight.sendReports({ ...CAUTION_TARGET, trackDeg: 90 });
    expect(flight.listToneTimes()).toEqual([0, 12_000]);
  });

  test('duplicated and reordered datagrams add no sound or vibration', async () => {
    flight.sendReports();
    const earlierFrame = flight.encodeTarget({ distanceNm: 1.1 });
    const laterFrame = flight.encodeTarget(WARNING_TARGET);
    for (const frame of [laterFrame, earlierFrame, laterFrame, laterFrame]) {
      flight.sendFrames(frame);
      await flight.flySeconds(1);
    }
    await flight.flySeconds(4);
    expect(flight.platform.audio.sounds.map(({ kind }) => kind)).toEqual([
      'tone',
      'speech',
    ]);
    expect(flight.platform.audio.vibrationCount).toBe(1);
  });
});

describe('mute and settings', () => {
  test('mute silences tones and speech, and keeps the alert', async () => {
    flight.services.traffic.toggleMute();
    await flight.flySeconds(18, WARNING_TARGET);
    expect(flight.platform.audio.sounds).toEqual([]);
    expect(getTraffic()).toMatchObject({
      alert: { level: 'warning' },
      muteRemainingMs: 102_000,
    });
  });

  test('mute ends after 2 min, and a continuing alert then sounds', async () => {
    flight.services.traffic.toggleMute();
    await flight.flySeconds(122, WARNING_TARGET);
    expect(flight.listToneTimes()).toEqual([120_000]);
    expect(flight.listUtterances()).toEqual([WARNING_CALL_OUT]);
  });

  test('a second toggle ends the mute', () => {
    flight.services.traffic.toggleMute();
    flight.services.traffic.toggleMute();
    expect(getTraffic().muteRemainingMs).toBe(0);
  });

  test('mute drops a waiting call-out', async () => {
    flight.sendReports(WARNING_TARGET);
    flight.services.traffic.toggleMute();
    await flight.flySeconds(2, WARNING_TARGET);
    expect(flight.listUtterances()).toEqual([]);
  });

  test('soundOn=false silences tones and speech', async () => {
    await flight.services.settings.saveSettings({ soundOn: false });
    await flight.flySeconds(2, WARNING_TARGET);
    expect(flight.platform.audio.sounds).toEqual([]);
  });

  test('voiceOn=false leaves the tones', async () => {
    await flight.services.settings.saveSettings({ voiceOn: false });
    await flight.flySeconds(2, WARNING_TARGET);
    expect(flight.platform.audio.sounds).toMatchObject([{ kind: 'tone' }]);
  });

  test('only a new warning vibrates, also while muted', async () => {
    flight.services.traffic.toggleMute();
    await flight.flySeconds(2, CAUTION_TARGET);
    expect(flight.platform.audio.vibrationCount).toBe(0);
    await flight.flySeconds(25, WARNING_TARGET);
    expect(flight.platform.audio.vibrationCount).toBe(1);
  });

  test('the test sound plays while muted and switched off', async () => {
    await flight.services.settings.saveSettings({ soundOn: false });
    flight.services.traffic.toggleMute();
    flight.services.traffic.playTestSound();
    await flight.advanceClock(1000);
    expect(flight.listTones()).toEqual(['caution']);
    expect(flight.listUtterances()).toEqual([
      "Sound test. Traffic, two o'clock, one mile, 400 feet high",
    ]);
  });
});

describe('acknowledgement', () => {
  beforeEach(() => {
    flight.sendReports(CAUTION_TARGET);
    flight.services.traffic.acknowledgeTarget('ABC123');
  });

  test('keeps the target shown and silent', async () => {
    await flight.flySeconds(25, CAUTION_TARGET);
    expect(getTraffic().alert).toMatchObject({
      level: 'caution',
      isAcknowledged: true,
    });
    expect(flight.platform.audio.sounds).toHaveLength(1);
  });

  test('ends when the level rises', () => {
    flight.sendReports(WARNING_TARGET);
    expect(getTraffic().alert.isAcknowledged).toBe(false);
    expect(flight.listTones()).toEqual(['caution', 'warning']);
  });

  test('does not silence another target', async () => {
    await flight.flySeconds(1, CAUTION_TARGET);
    flight.sendReports({ ...CAUTION_TARGET, address: 11 });
    expect(flight.listTones()).toEqual(['caution', 'caution']);
  });
});

describe('speech', () => {
  const buildWarning = (address, bearingDeg, distanceNm) => ({
    address,
    bearingDeg,
    distanceNm,
  });

  test('starts when the tone has ended', async () => {
    await flight.flySeconds(1, WARNING_TARGET);
    expect(flight.platform.audio.sounds).toEqual([
      { t: 0, kind: 'tone', level: 'warning' },
      { t: 600, kind: 'speech', text: WARNING_CALL_OUT },
    ]);
  });

  test('starts on a datagram while timers are suspended', () => {
    flight.sendReports(WARNING_TARGET);
    flight.platform.clock.advanceWithoutTimers(1000);
    flight.sendReports(WARNING_TARGET);
    expect(flight.listUtterances()).toEqual([WARNING_CALL_OUT]);
  });

  test('follows the first converging, caution and warning', async () => {
    await flight.flySeconds(59, buildHeadOnTarget(60));
    expect(flight.listUtterances()).toEqual(
      ['six miles', 'two miles', 'one mile'].map(
        distance => `Traffic, twelve o'clock, ${distance}, same altitude`,
      ),
    );
  });

  test('does not follow a second caution', async () => {
    await flight.flySeconds(5, SPOKEN_CAUTION_TARGET);
    await flight.flySeconds(15, CLEAR_TARGET);
    await flight.flySeconds(5, SPOKEN_CAUTION_TARGET);
    expect(flight.listUtterances()).toEqual([CAUTION_CALL_OUT]);
  });

  test('takes the most urgent call-out and drops those that have waited 3 s', async () => {
    await flight.flySeconds(
      9,
      SPOKEN_CAUTION_TARGET,
      buildWarning(11, 180, 0.9),
      { ...WARNING_TARGET, address: 12 },
    );
    expect(flight.listUtterances()).toEqual([WARNING_CALL_OUT]);
  });

  test('speaks a waiting call-out when the current one ends', async () => {
    const first = buildWarning(11, 180, 0.9);
    await flight.flySeconds(2, first);
    await flight.flySeconds(4, first, WARNING_TARGET);
    expect(flight.platform.audio.sounds.at(-1)).toEqual({
      t: 3000,
      kind: 'speech',
      text: WARNING_CALL_OUT,
    });
  });

  test('a warning interrupts the call-out of a caution', async () => {
    const stopSpeech = jest.spyOn(flight.platform.speech, 'stopSpeech');
    await flight.flySeconds(1, SPOKEN_CAUTION_TARGET);
    await flight.flySeconds(1, WARNING_TARGET);
    expect(stopSpeech).toHaveBeenCalledTimes(1);
    expect(flight.listUtterances()).toEqual([
      CAUTION_CALL_OUT,
      WARNING_CALL_OUT,
    ]);
  });

  test('skips the call-out of a target that turns out to be own-ship', async () => {
    flight.sendReports(WARNING_TARGET);
    await flight.flySeconds(2, { ...WARNING_TARGET, callsign: 'N123AB' });
    expect(flight.listUtterances()).toEqual([]);
  });

  test('skips the call-out of an alert that has ended', async () => {
    flight.sendReports(CAUTION_TARGET);
    await flight.flySeconds(2, CLEAR_TARGET);
    expect(flight.listUtterances()).toEqual([]);
  });
});
