import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SectionLabel } from '@/components/ui';
import type { ProgressRow } from '@/hooks/progress/useProgressData';
import { formatRelativeDate } from '@/logic/dateFormat';
import type { LocalDate } from '@/logic/dates';
import type { Measurement } from '@/logic/measurement';
import { spacing } from '@/theme';

import { MeasurementRow } from './MeasurementRow';
import { PendingMeasurementRow } from './PendingMeasurementRow';

/** At most this many rows fit below the graph on the tallest phone. */
const INITIAL_ROW_COUNT = 4;
const RENDERED_SCREEN_COUNT = 5;

interface Props extends Pick<
  FlatListProps<ProgressRow>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'refreshControl'
> {
  ref?: Ref<FlatList<ProgressRow>>;
  rows: readonly ProgressRow[];
  today: LocalDate;
  currentRecord: Measurement | undefined;
  onDelete(measurementId: string): Promise<void>;
}

export function MeasurementList({
  rows,
  today,
  currentRecord,
  onDelete,
  ...listProps
}: Props): ReactNode {
  function renderRow({ item: { entry, isFirstOfDate } }: { item: ProgressRow }): ReactElement {
    return (
      <View style={styles.row}>
        {isFirstOfDate && <SectionLabel>{formatRelativeDate(entry.localDate, today)}</SectionLabel>}
        {'outboxItemId' in entry ? (
          <PendingMeasurementRow measurement={entry} onDelete={onDelete} />
        ) : (
          currentRecord && (
            <MeasurementRow measurement={entry} currentRecord={currentRecord} onDelete={onDelete} />
          )
        )}
      </View>
    );
  }

  return (
    <FlatList
      testID="measurement-list"
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { gap: spacing.sm, paddingTop: spacing.sm },
});
