import { startPlayback } from '../../../dev/capture/startPlayback';
import { SimulatedClock } from '../../../dev/standins/simulatedClock';

function startRecordedPlayback() {
  const clock = new SimulatedClock();
  clock.advanceBy(5000);
  const deliveryTimes = [];
  const onEnd = jest.fn();
  const events = [0, 100, 100, 300].map(t => ({ t }));
  const stopPlayback = startPlayback(
    clock,
    events,
    () => deliveryTimes.push(clock.getMonotonicMs()),
    onEnd,
  );
  return { clock, deliveryTimes, onEnd, stopPlayback };
}

test('delivers each event at its offset from the start, then ends', () => {
  const { clock, deliveryTimes, onEnd } = startRecordedPlayback();
  clock.advanceBy(300);
  expect(deliveryTimes).toEqual([5000, 5100, 5100, 5300]);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a late timer does not delay later events', () => {
  const { clock, deliveryTimes } = startRecordedPlayback();
  clock.advanceWithoutTimers(150);
  clock.advanceBy(150);
  expect(deliveryTimes).toEqual([5150, 5150, 5150, 5300]);
});

test('delivers nothing after it is stopped', () => {
  const { clock, deliveryTimes, stopPlayback } = startRecordedPlayback();
  clock.advanceBy(50);
  stopPlayback();
  clock.advanceBy(1000);
  expect(deliveryTimes).toEqual([5000]);
});
