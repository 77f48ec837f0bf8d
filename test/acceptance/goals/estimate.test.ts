import { screen } from '@testing-library/react-native';

import { formatDayAndMonth } from '@/logic/dateFormat';
import { addDays } from '@/logic/dates';

import { enterNewTarget, openGoals, RISING_JUMPS } from './goalScreens';
import { buildDailySeeds } from '../../support/progressSeeds';
import { enterText, pressButton, pressControl } from '../../support/renderApp';

describe('estimate', () => {
  it('acceptance check 9: estimates 45 cm for 3 days after daily bests of 40, 41 and 42 cm', async () => {
    const { athlete } = await openGoals({ measurements: RISING_JUMPS });
    const latestDate = athlete.measurements.at(-1).localDate;
    const expectedDate = formatDayAndMonth(addDays(latestDate, 3), latestDate);

    await enterNewTarget('45');
    expect(screen.getByText(`Around ${expectedDate}`)).toBeVisible();

    await pressButton('Save goal');
    expect(await screen.findByText(`On pace for ${expectedDate}`)).toBeVisible();
  });

  it('estimates a sprint target that is typed with a comma', async () => {
    await openGoals({ measurements: buildDailySeeds('sprint10', [1.9, 1.88, 1.86]) });

    await pressButton('New goal');
    await pressControl('radio', 'Sprint');
    await enterText('Target', '1,76');

    expect(screen.getByText(/^5 days from now/)).toBeVisible();
  });

  it('says how many more days of data are needed', async () => {
    await openGoals({ measurements: buildDailySeeds('standing', [40, 41]) });

    await enterNewTarget('45');

    expect(screen.getByText('Not enough data')).toBeVisible();
    expect(screen.getByText(/Measure on 1 more day/)).toBeVisible();
  });

  it('says that a target is not reachable with a worsening trend', async () => {
    await openGoals({ measurements: buildDailySeeds('standing', [42, 41, 40]) });

    await enterNewTarget('45');

    expect(screen.getByText('At current pace, not reachable')).toBeVisible();
  });
});

describe('starting point', () => {
  const profile = { knowsJump: false, initialEstimateCm: 47 };

  it('shows no progress for an unmeasured target below the initial estimate', async () => {
    await openGoals({ profile });

    await enterNewTarget('40');
    await pressButton('Save goal');

    await screen.findByText('Standing jump 40 cm');
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  it('still marks the initial estimate as approximate after a measurement', async () => {
    await openGoals({
      profile,
      measurements: RISING_JUMPS,
      goals: [{ metric: 'standing', targetValue: 52, baselineValue: 47 }],
    });

    expect(screen.getByText('From about 47 cm')).toBeVisible();
  });
});
