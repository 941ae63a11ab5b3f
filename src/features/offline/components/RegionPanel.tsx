import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { SPACING } from '../../../shared/theme/metrics';
import type { BoundingBox } from '../../../shared/types';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useRegionStore } from '../../../store/regionStore';
import { useRegionService } from '../hooks/useRegionService';
import { findAreaRefusal } from '../utils/regionArea';
import { RegionList } from './RegionList';
import { RegionNameDialog } from './RegionNameDialog';

interface RegionPanelProps {
  /** The framed area; null before the map has a size. */
  bbox: BoundingBox | null;
  onShowArea(bbox: BoundingBox): void;
}

/** The download button and the stored regions. */
export function RegionPanel({ bbox, onShowArea }: RegionPanelProps) {
  const { t } = useTranslation();
  const { hasToken } = usePlatform().offlineMaps;
  const { downloadRegion, deleteRegion, verifyRegions } = useRegionService();
  const isDownloading = useFocusedStore(useRegionStore, ({ regions }) =>
    regions.some(({ status }) => status === 'downloading'),
  );
  const [isNaming, setIsNaming] = useState(false);
  const [hasSaveError, setHasSaveError] = useState(false);
  useEffect(() => {
    void verifyRegions();
  }, [verifyRegions]);

  function showOutcome(operation: Promise<void>) {
    operation.then(
      () => setHasSaveError(false),
      () => setHasSaveError(true),
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {hasToken ? (
        <Button
          label={t(isDownloading ? 'offline.busy' : 'offline.download')}
          icon="download"
          disabled={isDownloading || !bbox || findAreaRefusal(bbox) !== null}
          onPress={() => setIsNaming(true)}
        />
      ) : (
        <Notice
          icon="map-marker-off-outline"
          title={t('offline.noToken.title')}
          message={t('offline.noToken.message')}
        />
      )}
      {hasSaveError && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          title={t('offline.saveError.title')}
          message={t('offline.saveError.message')}
        />
      )}
      <RegionList
        canDownload={hasToken && !isDownloading}
        onShow={region => onShowArea(region.bbox)}
        onDownload={region =>
          showOutcome(downloadRegion(region.name, region.bbox))
        }
        onDelete={region => showOutcome(deleteRegion(region.id))}
      />
      {isNaming && bbox && (
        <RegionNameDialog
          bbox={bbox}
          onSubmit={name => {
            setIsNaming(false);
            showOutcome(downloadRegion(name, bbox));
          }}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.lg },
});
