import Speech, {
  type EventProps,
  type VoiceOptions,
} from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';

import type { SpeechSynthesizer } from '../audio';

const PREFERRED_LANGUAGE = 'en-US';

/** The library's default of 0.5 is normal speed on iOS, but half speed on Android. */
const ANDROID_NORMAL_RATE = 1;

/** An utterance that a phone call interrupts reports no end. */
const UTTERANCE_TIMEOUT_MS = 10_000;

interface Utterance {
  id: string | null;
  finish(): void;
}

/**
 * iOS voices are all on the device, and the patched library lists only such
 * voices on Android. `ducking` and `silentMode` stay unset, because either
 * would reconfigure the iOS audio session that the tones share.
 */
async function findVoiceOptions(): Promise<VoiceOptions | null> {
  // Rejects when the phone has no speech engine.
  const voices = await Speech.getAvailableVoices('en').catch(() => []);
  const voice =
    voices.find(({ language }) => language === PREFERRED_LANGUAGE) ??
    voices.at(0);
  if (!voice) {
    return null;
  }
  // The iOS list includes novelty voices, so the system chooses there.
  return Platform.OS === 'android'
    ? {
        language: voice.language,
        voice: voice.identifier,
        rate: ANDROID_NORMAL_RATE,
      }
    : { language: voice.language };
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  const pendingUtterances = new Set<Utterance>();
  let voiceOptions: VoiceOptions | null = null;
  let lastEndedId: string | null = null;

  function handleUtteranceEnd({ id }: EventProps) {
    lastEndedId = id;
    for (const utterance of pendingUtterances) {
      if (utterance.id === id) {
        utterance.finish();
      }
    }
  }

  async function startUtterance(utterance: Utterance, text: string) {
    voiceOptions ??= await findVoiceOptions();
    if (voiceOptions && pendingUtterances.has(utterance)) {
      utterance.id = await Speech.speak(text, voiceOptions);
    }
    // The end event can arrive before the id.
    if (utterance.id === null || utterance.id === lastEndedId) {
      utterance.finish();
    }
  }

  function stopSpeech() {
    pendingUtterances.forEach(utterance => utterance.finish());
    // Rejects only when there is no engine, and so nothing to stop.
    Speech.stop().catch(() => {});
  }

  Speech.onFinish(handleUtteranceEnd);
  Speech.onStopped(handleUtteranceEnd);
  Speech.onError(handleUtteranceEnd);

  return {
    async hasOfflineVoice() {
      voiceOptions = await findVoiceOptions();
      return voiceOptions !== null;
    },
    speakText: text =>
      new Promise(resolve => {
        const timer = setTimeout(stopSpeech, UTTERANCE_TIMEOUT_MS);
        const utterance: Utterance = {
          id: null,
          finish() {
            clearTimeout(timer);
            pendingUtterances.delete(utterance);
            resolve();
          },
        };
        pendingUtterances.add(utterance);
        startUtterance(utterance, text).catch(utterance.finish);
      }),
    stopSpeech,
  };
}
