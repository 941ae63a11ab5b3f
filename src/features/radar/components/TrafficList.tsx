import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../../shared/components/RowGroup';
import { useMeasuredSize } from '../../../shared/hooks/useMeasuredSize';
import { SPACING } from '../../../shared/theme/metrics';
import type { Target } from '../../../store/trafficStore';
import { useOwnShipReference } from '../../traffic/hooks/useOwnShipReference';
import { useRadarNotice } from '../hooks/useRadarNotice';
import { computeRowCount } from '../utils/radarLayout';
import { NOTICE_HEIGHT, RadarNotice } from './RadarNotice';
import { TrafficRow } from './TrafficRow';

interface TrafficListProps {
  /** In order of urgency. */
  targets: Target[];
  rangeNm: number;
  onSelect(icaoHex: string): void;
}

/** A shadow is always the nearest target, and would hold the first row for a whole flight. */
function moveShadowsLast(targets: Target[]): Target[] {
  return [
    ...targets.filter(({ kind }) => kind !== 'shadow'),
    ...targets.filter(({ kind }) => kind === 'shadow'),
  ];
}

/** Fills its parent with the notice, if there is one, and as many targets as fit. */
export function TrafficList({ targets, rangeNm, onSelect }: TrafficListProps) {
  const [size, onLayout] = useMeasuredSize();
  const ownShip = useOwnShipReference();
  const noticeKind = useRadarNotice(rangeNm, targets.length);
  const height = size?.height ?? 0;
  const rowCount = computeRowCount(
    noticeKind ? height - NOTICE_HEIGHT - SPACING.sm : height,
  );

  return (
    <View style={styles.list} onLayout={onLayout}>
      {noticeKind && (
        <RadarNotice
          kind={noticeKind}
          rangeNm={rangeNm}
          isCompact={height < NOTICE_HEIGHT}
        />
      )}
      {rowCount > 0 && targets.length > 0 && (
        <RowGroup>
          {/* Keyed by position, so that a row keeps its measured width when the order changes. */}
          {moveShadowsLast(targets)
            .slice(0, rowCount)
            .map((target, index) => (
              <TrafficRow
                key={index}
                target={target}
                ownShip={ownShip}
                onPress={() => onSelect(target.icaoHex)}
              />
            ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.sm,
  },
});
