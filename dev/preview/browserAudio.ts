import type { SpeechSynthesizer, TonePlayer } from '../../src/platform/audio';
import cautionUrl from '../../src/shared/assets/sounds/tone_caution.wav?url';
import warningUrl from '../../src/shared/assets/sounds/tone_warning.wav?url';

/** A browser refuses to play until the page has had a click. */
function showSoundHint() {
  const hint = document.querySelector('#sound-hint') as HTMLElement;
  hint.hidden = false;
  addEventListener('pointerdown', () => (hint.hidden = true), {
    once: true,
    capture: true,
  });
}

export function createBrowserTonePlayer(): TonePlayer {
  const players = {
    caution: new Audio(cautionUrl),
    warning: new Audio(warningUrl),
  };
  return {
    playTone(tone) {
      players[tone].currentTime = 0;
      players[tone].play().catch(showSoundHint);
    },
  };
}

/** A remote voice would send the text to a server. */
function findLocalVoice() {
  return speechSynthesis
    .getVoices()
    .find(voice => voice.localService && voice.lang.startsWith('en'));
}

export function createBrowserSpeech(): SpeechSynthesizer {
  // The first call starts loading the list of voices.
  speechSynthesis.getVoices();
  return {
    hasOfflineVoice: async () => findLocalVoice() !== undefined,
    async speakText(text) {
      const voice = findLocalVoice();
      if (!voice) {
        return;
      }
      await new Promise(resolve =>
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), {
            voice,
            onend: resolve,
            onerror: resolve,
          }),
        ),
      );
    },
    stopSpeech: () => speechSynthesis.cancel(),
  };
}
