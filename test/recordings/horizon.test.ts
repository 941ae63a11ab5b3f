import { getOrientation } from '../../src/features/ahrs/utils/attitudeFields';
import { computeTurnDeg } from '../../src/shared/utils/angles';
import { useAttitudeStore } from '../../src/store/attitudeStore';
import { useOwnShipStore } from '../../src/store/ownShipStore';
import { runRecording } from './support';

const HALF_WINDOW_SEC = 3;
const MIN_TURN_RATE_DEG_PER_SEC = 1;

test('the roll of stratux-departure follows the turns of its GPS track', async () => {
  const samples = [];
  const { services } = await runRecording('stratux-departure', {
    onSecond() {
      const { ownShip } = useOwnShipStore.getState();
      if (ownShip?.gsKt > 60) {
        samples.push({
          trackDeg: ownShip.trackDeg,
          ...getOrientation(useAttitudeStore.getState().attitude),
        });
      }
    },
  });
  services.stopServices();

  const turns = samples
    .slice(HALF_WINDOW_SEC, -HALF_WINDOW_SEC)
    .map(({ rollDeg }, index) => ({
      rollDeg,
      rateDegPerSec:
        computeTurnDeg(
          samples[index].trackDeg,
          samples[index + 2 * HALF_WINDOW_SEC].trackDeg,
        ) /
        (2 * HALF_WINDOW_SEC),
    }))
    .filter(
      ({ rateDegPerSec }) =>
        Math.abs(rateDegPerSec) >= MIN_TURN_RATE_DEG_PER_SEC,
    );
  expect(turns.length).toBeGreaterThan(10);
  expect(
    turns.filter(
      ({ rollDeg, rateDegPerSec }) => !(rollDeg * rateDegPerSec > 0),
    ),
  ).toEqual([]);
});
