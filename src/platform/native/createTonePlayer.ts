import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { Tone, TonePlayer } from '../audio';

/** android/app/build.gradle packages src/shared/assets as the assets of the APK. */
const ANDROID_SOUND_DIRECTORY = 'asset:/sounds';

function loadSound(tone: Tone, onLoad?: () => void): Sound {
  const fileName = `tone_${tone}.wav`;
  const directory =
    Platform.OS === 'android' ? ANDROID_SOUND_DIRECTORY : Sound.MAIN_BUNDLE;
  return new Sound(fileName, directory, error => {
    if (error) {
      console.error(`Tone failed to load: fileName=${fileName}`, error);
    } else {
      onLoad?.();
    }
  });
}

export function createTonePlayer(): TonePlayer {
  // Ignores the silent switch and mixes with other audio. It applies only to sounds loaded afterwards.
  Sound.setCategory('Playback', true);
  const sounds: Record<Tone, Sound> = {
    caution: loadSound('caution'),
    warning: loadSound('warning'),
  };

  return {
    playTone(tone) {
      if (sounds[tone].isLoaded()) {
        // `stop` rewinds a tone that is still playing or that a phone call interrupted.
        sounds[tone].stop().play();
      } else {
        const sound = loadSound(tone, () => sound.play());
        sounds[tone] = sound;
      }
    },
  };
}
