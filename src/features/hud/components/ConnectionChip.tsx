import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusChip } from '../../../shared/components/StatusChip';
import { Touchable } from '../../../shared/components/Touchable';
import type { ColorName } from '../../../shared/theme/colors';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import {
  useReceiverStore,
  type ConnectionState,
} from '../../../store/receiverStore';

const CONNECTION_TONES: Record<ConnectionState, ColorName> = {
  disconnected: 'warning',
  listening: 'textSecondary',
  connected: 'success',
  stale: 'caution',
};

/** Opens Receiver status. */
export function ConnectionChip({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useFocusedStore(
    useReceiverStore,
    state => state.connection,
  );
  const text = t(`hud.connection.${connection}`);
  const tone = CONNECTION_TONES[connection];
  return (
    <Touchable
      label={t('hud.receiverStatus', { state: text })}
      touchSize="flight"
      style={styles.control}
      onPress={() => navigation.navigate('ReceiverStatus')}
    >
      <StatusChip
        text={text}
        textTone={tone}
        dotTone={tone}
        isCompact={isCompact}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ control: { justifyContent: 'center' } });
