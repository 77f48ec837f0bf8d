import { reevaluateGoals } from '../goalEvaluation';
import { buildDailyHistory } from './buildHistory';

function reevaluateGoal(overrides, recordValues) {
  const goal = { metric: 'standing', targetValue: 50, status: 'active', ...overrides };
  return reevaluateGoals([goal], 'standing', buildDailyHistory(recordValues), true);
}

describe('the baseline of a goal', () => {
  it('is kept while it is short of the target', () => {
    expect(reevaluateGoal({ baselineValue: 45 }, [30])).toEqual([]);
  });

  it('changes from an estimate beyond the target to the first measurement', () => {
    expect(reevaluateGoal({ baselineValue: 51 }, [30])).toMatchObject([{ baselineValue: 30 }]);
  });

  it('is cleared when the only measurement is deleted', () => {
    expect(reevaluateGoal({ baselineValue: 10 }, [])).toMatchObject([{ baselineValue: null }]);
  });

  it('is replaced when the deleted measurement had also achieved the goal', () => {
    expect(reevaluateGoal({ baselineValue: 122.6, status: 'achieved' }, [40])).toMatchObject([
      { baselineValue: 40, status: 'active' },
    ]);
  });
});
