import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Divider } from '../../../shared/components/Divider';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Notice } from '../../../shared/components/Notice';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { SPACING } from '../../../shared/theme/metrics';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useRegionStore, type OfflineRegion } from '../../../store/regionStore';
import { useRegionService } from '../hooks/useRegionService';
import { formatSize } from '../utils/regionText';
import { RegionRow } from './RegionRow';

interface RegionListProps {
  canDownload: boolean;
  onShow(region: OfflineRegion): void;
  onDownload(region: OfflineRegion): void;
  onDelete(region: OfflineRegion): void;
}

export function RegionList({
  canDownload,
  onShow,
  onDownload,
  onDelete,
}: RegionListProps) {
  const { t } = useTranslation();
  const { verifyRegions } = useRegionService();
  const regions = useFocusedStore(useRegionStore, state => state.regions);
  const loadStatus = useFocusedStore(useRegionStore, state => state.loadStatus);
  const [regionToDelete, setRegionToDelete] = useState<OfflineRegion | null>(
    null,
  );

  if (loadStatus === 'loading') {
    return <LoadingState message={t('offline.list.loading')} />;
  }
  if (loadStatus === 'failed') {
    return (
      <Notice
        icon="database-alert-outline"
        tone="warning"
        title={t('offline.list.errorTitle')}
        message={t('offline.list.errorMessage')}
      >
        <Button
          kind="secondary"
          label={t('common.retry')}
          onPress={verifyRegions}
        />
      </Notice>
    );
  }
  if (regions.length === 0) {
    return (
      canDownload && (
        <Notice
          icon="map-outline"
          tone="textSecondary"
          title={t('offline.list.emptyTitle')}
          message={t('offline.list.emptyMessage')}
        />
      )
    );
  }

  const totalBytes = regions.reduce((sum, region) => sum + region.sizeBytes, 0);
  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading title={t('offline.list.heading')} />
        {totalBytes > 0 && (
          <AppText variant="caption" tone="textSecondary">
            {t('offline.list.totalSize', { size: formatSize(totalBytes) })}
          </AppText>
        )}
      </View>
      {regions.map(region => (
        <Fragment key={region.id}>
          <Divider />
          <RegionRow
            region={region}
            canDownload={canDownload}
            onShow={() => onShow(region)}
            onDownload={() => onDownload(region)}
            onDelete={() =>
              region.status === 'ready'
                ? setRegionToDelete(region)
                : onDelete(region)
            }
          />
        </Fragment>
      ))}
      {regionToDelete && (
        <ConfirmDialog
          title={t('offline.confirmDelete.title', {
            name: regionToDelete.name,
          })}
          message={t('offline.confirmDelete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setRegionToDelete(null);
            onDelete(regionToDelete);
          }}
          onCancel={() => setRegionToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
  },
});
