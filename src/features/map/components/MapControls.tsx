import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Divider } from '../../../shared/components/Divider';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { RoundButton } from '../../../shared/components/RoundButton';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/createStyles';
import { BORDER_WIDTHS, RADII } from '../../../shared/theme/metrics';
import { MuteButton } from '../../traffic/components/MuteButton';
import type { MapCameraControl } from '../hooks/useMapCamera';
import {
  BUTTON_COLUMN_ANCHOR,
  BUTTON_GAP,
  getZoomControlAnchor,
} from '../utils/mapLayout';

function FollowButton({ control }: { control: MapCameraControl }) {
  const { t } = useTranslation();
  if (!control.isFollowing) {
    return (
      <RoundButton
        label={t('map.controls.recenter')}
        tone="text"
        onPress={control.resumeFollowing}
      >
        <Icon name="crosshairs-gps" />
      </RoundButton>
    );
  }
  return (
    <RoundButton
      label={t(`map.controls.${control.isTrackUp ? 'trackUp' : 'northUp'}`)}
      onPress={control.toggleOrientation}
    >
      {control.isTrackUp ? (
        <Icon name="navigation" tone="accent" />
      ) : (
        <AppText variant="title" tone="accent">
          {t('map.northLetter')}
        </AppText>
      )}
    </RoundButton>
  );
}

/** Zoom has buttons because a pinch is hard in turbulence. */
export function MapControls({ control }: { control: MapCameraControl }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLandscape } = useLayout();
  return (
    <>
      <View style={[styles.zoom, getZoomControlAnchor(isLandscape)]}>
        <IconButton
          label={t('map.controls.zoomIn')}
          icon="plus"
          touchSize="flight"
          onPress={() => control.changeZoom(1)}
        />
        <Divider />
        <IconButton
          label={t('map.controls.zoomOut')}
          icon="minus"
          touchSize="flight"
          onPress={() => control.changeZoom(-1)}
        />
      </View>
      <View style={styles.column}>
        <FollowButton control={control} />
        <RoundButton
          label={t('map.controls.offlineMaps')}
          onPress={() => navigation.navigate('OfflineMaps')}
        >
          <Icon name="download" tone="accent" />
        </RoundButton>
        <MuteButton />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  zoom: {
    position: 'absolute',
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTHS.passive,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  column: { position: 'absolute', gap: BUTTON_GAP, ...BUTTON_COLUMN_ANCHOR },
}));
