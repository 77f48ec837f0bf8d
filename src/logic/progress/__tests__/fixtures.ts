import { buildHistory, TODAY } from '../../__tests__/buildHistory';
import { buildChartLayout } from '../chartLayout';
import { buildProgressSeries } from '../progressSeries';

export const SMALL_CHART_SIZE = { width: 326, height: 200, fontScale: 1 };

export function buildSeries(entries, { metric = 'standing', period = 'all', today = TODAY } = {}) {
  return buildProgressSeries(buildHistory(entries, { metric, today }), { metric, period, today });
}

export function buildLayout(entries, { guides = [], size = SMALL_CHART_SIZE, ...query } = {}) {
  return buildChartLayout(buildSeries(entries, query), guides, size);
}
