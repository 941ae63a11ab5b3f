import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Touchable } from '../../../shared/components/Touchable';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useRegionStore, type OfflineRegion } from '../../../store/regionStore';
import { describeRegion } from '../utils/regionText';

interface RegionRowProps {
  region: OfflineRegion;
  canDownload: boolean;
  onShow(): void;
  onDownload(): void;
  onDelete(): void;
}

export function RegionRow({
  region,
  canDownload,
  onShow,
  onDownload,
  onDelete,
}: RegionRowProps) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const progress = useFocusedStore(useRegionStore, state => state.progress);
  const { name } = region;
  const { status, tone, details } = describeRegion(
    region,
    progress,
    clock.getEpochMs(),
  );
  const isDownloading = region.status === 'downloading';
  const isFailed = region.status === 'failed';

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Touchable
          label={t('offline.row.show', { name })}
          accessibilityHint={[status, ...details].join(', ')}
          onPress={onShow}
        >
          <AppText weight="heavy" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" tone="textSecondary" isNumeric>
            <AppText variant="caption" tone={tone}>
              {status}
            </AppText>
            {details.map(detail => ` · ${detail}`).join('')}
          </AppText>
        </Touchable>
        {isDownloading && (
          <ProgressBar
            label={t('offline.row.progress', { name })}
            fraction={progress.fraction}
          />
        )}
      </View>
      {!isDownloading && (
        <IconButton
          label={t(`offline.row.${isFailed ? 'retry' : 'refresh'}`, { name })}
          icon="refresh"
          tone={isFailed ? 'accent' : 'textSecondary'}
          disabled={!canDownload}
          onPress={onDownload}
        />
      )}
      <IconButton
        label={t(`offline.row.${isDownloading ? 'cancel' : 'delete'}`, {
          name,
        })}
        icon={isDownloading ? 'close' : 'trash-can-outline'}
        tone="textSecondary"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  summary: { flex: 1, gap: SPACING.xs },
});
