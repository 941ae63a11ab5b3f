import { installNativeModules } from '../../support/nativeModuleMocks';

beforeEach(() => jest.useFakeTimers());

function loadSynthesizer(os) {
  const { RNSpeech: engine } = installNativeModules(os);
  const {
    createSpeechSynthesizer,
  } = require('../../../src/platform/native/createSpeechSynthesizer');
  const speech = createSpeechSynthesizer();

  /** Returns a mock that is called when `speakText` resolves. */
  async function startSpeaking() {
    const onEnd = jest.fn();
    void speech.speakText('Traffic').then(onEnd);
    await jest.advanceTimersByTimeAsync(0);
    return onEnd;
  }
  return { engine, speech, startSpeaking };
}

test.each([
  ['ios', { language: 'en-US' }],
  ['android', { language: 'en-US', voice: 'en-us-x-iob-local', rate: 1 }],
])('speaks US English at normal speed on %s', async (os, expectedOptions) => {
  const { engine, startSpeaking } = loadSynthesizer(os);
  await startSpeaking();

  expect(engine.speakWithOptions).toHaveBeenCalledWith(
    'Traffic',
    expectedOptions,
  );
});

test('falls back to another English voice', async () => {
  const { engine, startSpeaking } = loadSynthesizer('android');
  engine.getAvailableVoices.mockResolvedValue([
    { identifier: 'en-au-local', language: 'en-AU' },
  ]);
  await startSpeaking();

  expect(engine.speakWithOptions.mock.lastCall[1].voice).toBe('en-au-local');
});

test.each([
  ['no voice', async () => []],
  ['no engine', () => Promise.reject(new Error('Failed to initialize'))],
])('stays silent with %s', async (_name, listVoices) => {
  const { engine, speech, startSpeaking } = loadSynthesizer('android');
  engine.getAvailableVoices.mockImplementation(listVoices);

  expect(await speech.hasOfflineVoice()).toBe(false);
  expect(await startSpeaking()).toHaveBeenCalled();
  expect(engine.speakWithOptions).not.toHaveBeenCalled();
});

test.each(['onFinish', 'onStopped', 'onError'])(
  'resolves on the %s event of its own utterance only',
  async eventName => {
    const { engine, startSpeaking } = loadSynthesizer('ios');
    const onEnd = await startSpeaking();

    engine[eventName].emitEvent({ id: 'utterance-0' });
    await jest.advanceTimersByTimeAsync(0);
    expect(onEnd).not.toHaveBeenCalled();

    engine[eventName].emitEvent({ id: 'utterance-1' });
    await jest.advanceTimersByTimeAsync(0);
    expect(onEnd).toHaveBeenCalled();
  },
);

test('resolves when the end event precedes the utterance id', async () => {
  const { engine, startSpeaking } = loadSynthesizer('android');
  engine.speakWithOptions.mockImplementation(async () => {
    engine.onError.emitEvent({ id: 'failed' });
    return 'failed';
  });

  expect(await startSpeaking()).toHaveBeenCalled();
});

test('resolves when the engine rejects the text', async () => {
  const { engine, startSpeaking } = loadSynthesizer('android');
  engine.speakWithOptions.mockRejectedValue(new Error('speech_error'));

  expect(await startSpeaking()).toHaveBeenCalled();
});

test('stops an utterance that reports no end', async () => {
  const { engine, startSpeaking } = loadSynthesizer('ios');
  const onEnd = await startSpeaking();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(engine.stop).toHaveBeenCalledTimes(1);
  expect(onEnd).toHaveBeenCalled();
});

test('never starts an utterance that was stopped during the voice lookup', async () => {
  const { engine, speech } = loadSynthesizer('android');
  const ended = speech.speakText('Traffic');
  speech.stopSpeech();
  await ended;
  await jest.advanceTimersByTimeAsync(0);

  expect(engine.speakWithOptions).not.toHaveBeenCalled();
});
