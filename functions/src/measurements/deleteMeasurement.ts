import { defineCallable } from '../defineCallable';
import { runUserTransaction } from '../userTransaction';
import { applyHistoryChange } from './applyHistoryChange';
import { readMeasurement } from './measurementQueries';

export const deleteMeasurement = defineCallable('deleteMeasurement', ({ id }, userId) =>
  runUserTransaction(userId, async (context) => {
    const measurement = await readMeasurement(context, id);
    if (measurement && !measurement.deleted)
      await applyHistoryChange(context, { removed: measurement });
    return {};
  }),
);
