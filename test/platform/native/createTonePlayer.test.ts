import { installNativeModules } from '../../support/nativeModuleMocks';
import { flushPromises } from '../../support/startTestServices';

async function loadTonePlayer(os, prepareMock = _sound => {}) {
  const { RNSound: sound } = installNativeModules(os);
  prepareMock(sound);
  const {
    createTonePlayer,
  } = require('../../../src/platform/native/createTonePlayer');
  const tones = createTonePlayer();
  await flushPromises();
  const listPlayedPaths = () =>
    sound.play.mock.calls.map(
      ([playedKey]) =>
        sound.prepare.mock.calls.find(([, key]) => key === playedKey)[0],
    );
  return { sound, tones, listPlayedPaths };
}

test('selects the mixing playback category before loading', async () => {
  const { sound } = await loadTonePlayer('ios');

  expect(sound.setCategory).toHaveBeenCalledWith('Playback', true);
  expect(sound.setCategory.mock.invocationCallOrder[0]).toBeLessThan(
    sound.prepare.mock.invocationCallOrder[0],
  );
});

test.each([
  ['ios', '/Tallyho.app'],
  ['android', 'asset:/sounds'],
])('starts each preloaded tone synchronously on %s', async (os, directory) => {
  const { tones, listPlayedPaths } = await loadTonePlayer(os);
  tones.playTone('caution');
  tones.playTone('warning');

  expect(listPlayedPaths()).toEqual([
    `${directory}/tone_caution.wav`,
    `${directory}/tone_warning.wav`,
  ]);
});

test('rewinds a tone before playing it, without waiting for a callback', async () => {
  const { sound, tones } = await loadTonePlayer('android');
  tones.playTone('warning');

  expect(sound.stop.mock.invocationCallOrder[0]).toBeLessThan(
    sound.play.mock.invocationCallOrder[0],
  );
});

test('reloads and plays a tone that failed to load', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { tones, listPlayedPaths } = await loadTonePlayer('ios', sound =>
    sound.prepare.mockImplementationOnce((...args) =>
      args.at(-1)({ code: -1 }),
    ),
  );
  tones.playTone('caution');
  await flushPromises();

  expect(logError).toHaveBeenCalledTimes(1);
  expect(listPlayedPaths()).toEqual(['/Tallyho.app/tone_caution.wav']);
});
