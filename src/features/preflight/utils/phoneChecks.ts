import { i18n } from '../../../i18n';
import type { LocationPermission } from '../../../platform/permissions';
import { formatMinutesSeconds } from '../../../shared/utils/format';
import type { CheckResult } from './check';

interface SoundState {
  soundOn: boolean;
  voiceOn: boolean;
  hasOfflineVoice: boolean;
  muteRemainingMs: number;
}

export function checkSound(sound: SoundState): CheckResult {
  if (!sound.soundOn) {
    return {
      status: 'failed',
      value: i18n.t('receiver.sound.off'),
      detail: i18n.t('receiver.sound.offAdvice'),
      action: 'turnSoundOn',
    };
  }
  if (sound.muteRemainingMs > 0) {
    return {
      status: 'failed',
      value: i18n.t('receiver.sound.muted', {
        time: formatMinutesSeconds(sound.muteRemainingMs),
      }),
      detail: i18n.t('receiver.sound.mutedAdvice'),
      action: 'unmute',
    };
  }
  if (!sound.voiceOn) {
    return {
      status: 'passed',
      value: i18n.t('receiver.sound.tones'),
      detail: i18n.t('receiver.sound.voiceOffDetail'),
    };
  }
  return sound.hasOfflineVoice
    ? { status: 'passed', value: i18n.t('receiver.sound.voice') }
    : {
        status: 'neutral',
        value: i18n.t('receiver.sound.tones'),
        detail: i18n.t('receiver.sound.noVoiceAdvice'),
      };
}

export function checkLocation(
  permission: LocationPermission | null,
): CheckResult {
  switch (permission) {
    case null:
      return { status: 'neutral', value: i18n.t('receiver.noData') };
    case 'granted':
      return { status: 'passed', value: i18n.t('receiver.location.granted') };
    case 'approximate':
      return {
        status: 'failed',
        value: i18n.t('receiver.location.approximate'),
        detail: i18n.t('receiver.location.approximateAdvice'),
        action: 'openSystemSettings',
      };
    default:
      return {
        status: 'failed',
        value: i18n.t('receiver.location.denied'),
        detail: i18n.t('receiver.location.deniedAdvice'),
        action:
          permission === 'denied' ? 'allowLocation' : 'openSystemSettings',
      };
  }
}
