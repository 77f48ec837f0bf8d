import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type FlatList } from 'react-native';

import { ProgressChart } from '@/components/chart/ProgressChart';
import { HiddenHistoryCard } from '@/components/history/HiddenHistoryCard';
import { MetricSelector } from '@/components/ui';
import { useDeleteMeasurement } from '@/hooks/progress/useDeleteMeasurement';
import { useProgressData, type ProgressRow } from '@/hooks/progress/useProgressData';
import { useProgressSelection } from '@/hooks/progress/useProgressSelection';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsPro } from '@/hooks/useEntitlement';
import { useToday } from '@/hooks/useToday';
import { isSprint } from '@/logic/metrics';
import { useSession } from '@/store/SessionContext';
import { useColors } from '@/store/ThemeContext';
import { spacing } from '@/theme';

import { ChartSkeleton, EmptyChart, LoadingChart } from './ChartPlaceholders';
import { MeasurementList } from './MeasurementList';
import { PeriodSelector } from './PeriodSelector';
import { PeriodStats } from './PeriodStats';

/** The selectors, graph and statistics scroll away as the header of the measurement list. */
export function ProgressContent(): ReactNode {
  const colors = useColors();
  const session = useSession();
  const isPro = useIsPro();
  const today = useToday();
  const { metric, period, ...selection } = useProgressSelection();
  const query = { metric, period, today };
  const { series, ...data } = useProgressData(query);
  const deleteMeasurement = useDeleteMeasurement();
  const refresh = useAsyncAction(() => session.sync());
  const isLoading = selection.isLoading || data.isLoading;
  const listRef = useRef<FlatList<ProgressRow>>(null);

  // A link can change the metric while the graph is scrolled out of view.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [metric]);

  function renderChart(): ReactNode {
    if (data.isLoading) return <LoadingChart />;
    if (selection.isLoading) return <ChartSkeleton />;
    if (series) return <ProgressChart series={series} guides={data.guides} />;
    return (
      <EmptyChart
        query={query}
        latestMeasurement={data.latestMeasurement}
        hasPendingResult={data.hasPendingResult}
      />
    );
  }

  return (
    <MeasurementList
      ref={listRef}
      rows={selection.isLoading ? [] : data.rows}
      today={today}
      currentRecord={series?.currentRecord}
      onDelete={deleteMeasurement}
      ListHeaderComponent={
        <View style={styles.header}>
          <MetricSelector selectedMetric={metric} onSelect={selection.selectMetric} />
          {renderChart()}
          <PeriodSelector selectedPeriod={period} isPro={isPro} onSelect={selection.selectPeriod} />
          {!isLoading && series && <PeriodStats series={series} />}
        </View>
      }
      ListFooterComponent={
        <HiddenHistoryCard
          noun={isSprint(metric) ? 'sprint' : 'jump'}
          itemCount={isPro || isLoading ? 0 : data.olderMeasurementCount}
          style={styles.footer}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={() => refresh.run()}
          tintColor={colors.textSecondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  footer: { marginTop: spacing.sm },
});
