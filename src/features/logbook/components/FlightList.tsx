import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { CONTENT_COLUMN, SPACING } from '../../../shared/theme/metrics';
import type { FlightSummary } from '../utils/flight';
import { buildLogbookItems, type LogbookItem } from '../utils/logbookItems';
import { FlightRow } from './FlightRow';

function renderItem({ item }: { item: LogbookItem }) {
  return (
    <View style={styles.column}>
      {item.type === 'flight' ? (
        <FlightRow flight={item.flight} />
      ) : (
        <AppText
          role="heading"
          variant="label"
          tone="textSecondary"
          style={styles.month}
        >
          {item.title}
        </AppText>
      )}
    </View>
  );
}

interface FlightListProps {
  flights: FlightSummary[];
  /** Scrolls with the list. */
  header: ReactNode;
  /** Shown under the header while there are no flights. */
  emptyState: ReactNode;
  onEndReached(): void;
}

export function FlightList({
  flights,
  header,
  emptyState,
  onEndReached,
}: FlightListProps) {
  const items = useMemo(() => buildLogbookItems(flights), [flights]);
  const headerColumn = (
    <View style={[styles.column, styles.header]}>{header}</View>
  );
  if (items.length === 0) {
    return (
      <>
        {headerColumn}
        {emptyState}
      </>
    );
  }
  return (
    <FlashList
      testID="flight-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={headerColumn}
      // Otherwise a new flight is inserted above the visible rows, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  column: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  header: { paddingTop: SPACING.sm },
  month: { marginTop: SPACING.sm },
});
