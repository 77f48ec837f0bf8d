import { calculateLogTotals, groupLogsByMonth, selectLogHistory } from '../logHistory';
import { createLog, createSet } from './fixtures';

const logs = ['2026-12-31', '2027-01-01', '2027-01-07'].map((localDate) =>
  createLog({ localDate }),
);

it('shows a free user today and the six dates before, newest first', () => {
  expect(selectLogHistory(logs, '2027-01-07', false)).toEqual({
    visibleLogs: [logs[2], logs[1]],
    hiddenLogs: [logs[0]],
  });
});

it('shows a Pro user every log', () => {
  expect(selectLogHistory(logs, '2027-01-07', true).visibleLogs).toHaveLength(3);
});

it('groups logs by month, newest month first', () => {
  expect(groupLogsByMonth(logs)).toEqual([
    ['2027-01', [logs[1], logs[2]]],
    ['2026-12', [logs[0]]],
  ]);
});

it('excludes skipped sets from the totals', () => {
  const log = createLog({ sets: [createSet({ loadKg: 42.5 }), createSet({ done: false })] });
  expect(calculateLogTotals(log)).toEqual({ repCount: 8, volumeKg: 340 });
});
