import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Touchable } from '../../../shared/components/Touchable';
import { formatLocalTime } from '../../../shared/utils/formatLocalTime';
import type { Playback } from '../services/playback';

interface PlaybackProps {
  playback: Playback;
}

function CursorTime({ playback }: PlaybackProps) {
  const cursorAt = useStore(playback.store, state => state.cursorAt);
  return (
    <AppText variant="chip" isNumeric numberOfLines={1} style={styles.side}>
      {formatLocalTime(cursorAt, 'second')}
    </AppText>
  );
}

export function PlaybackControls({ playback }: PlaybackProps) {
  const { t } = useTranslation();
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  const rate = useStore(playback.store, state => state.rate);
  const action = isPlaying ? 'pause' : 'play';
  return (
    <View style={styles.row}>
      <CursorTime playback={playback} />
      <IconButton
        icon="skip-previous"
        label={t('debrief.playback.previous')}
        onPress={() => playback.moveToAdjacentEvent('previous')}
      />
      <RoundButton
        label={t(`debrief.playback.${action}`)}
        onPress={isPlaying ? playback.pausePlayback : playback.startPlayback}
      >
        <Icon name={action} tone="accent" size="large" />
      </RoundButton>
      <IconButton
        icon="skip-next"
        label={t('debrief.playback.next')}
        onPress={() => playback.moveToAdjacentEvent('next')}
      />
      <Touchable
        label={t('debrief.playback.rateLabel', { rate })}
        style={[styles.side, styles.rate]}
        onPress={playback.selectNextRate}
      >
        <AppText weight="heavy" tone="accent">
          {t('debrief.playback.rate', { rate })}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  rate: { alignItems: 'flex-end', justifyContent: 'center' },
});
