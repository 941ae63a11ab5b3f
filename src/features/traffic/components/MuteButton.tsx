import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { RoundButton } from '../../../shared/components/RoundButton';
import { formatMinutesSeconds } from '../../../shared/utils/format';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useSetting } from '../../../store/settingsStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { useTrafficService } from '../hooks/useTrafficService';

function SilencedFace({ caption }: { caption: string }) {
  return (
    <>
      <Icon name="volume-off" tone="caution" size="small" />
      <AppText variant="fixed" weight="heavy" tone="caution" isNumeric>
        {caption}
      </AppText>
    </>
  );
}

export function MuteButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const traffic = useTrafficService();
  const soundOn = useSetting('soundOn');
  const remaining = useFocusedStore(useTrafficStore, ({ muteRemainingMs }) =>
    muteRemainingMs > 0 ? formatMinutesSeconds(muteRemainingMs) : null,
  );

  if (!soundOn) {
    return (
      <RoundButton
        label={t('traffic.mute.soundOff')}
        tone="caution"
        onPress={() => navigation.navigate('Settings')}
      >
        <SilencedFace caption={t('traffic.mute.off')} />
      </RoundButton>
    );
  }
  if (remaining) {
    return (
      <RoundButton
        label={t('traffic.mute.end', { remaining })}
        tone="caution"
        onPress={() => traffic.toggleMute()}
      >
        <SilencedFace caption={remaining} />
      </RoundButton>
    );
  }
  return (
    <RoundButton
      label={t('traffic.mute.start')}
      onPress={() => traffic.toggleMute()}
    >
      <Icon name="volume-high" tone="accent" />
    </RoundButton>
  );
}
