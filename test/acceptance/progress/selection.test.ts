import { act, screen, waitFor } from '@testing-library/react-native';

import { launchProgress, openProgressTab, queryRow } from './progressScreen';
import { writeEntitlement } from '../../../dev/seed/createAthlete';
import { navigateTo, pressButton, pressControl } from '../../support/renderApp';

const measurements = [
  { metric: 'standing', value: 41, daysAgo: 10 },
  { metric: 'standing', value: 45, daysAgo: 1 },
  { metric: 'sprint10', value: 1.85, daysAgo: 1 },
];

function pullToRefresh() {
  return act(() => screen.getByTestId('measurement-list').props.refreshControl.props.onRefresh());
}

describe('on the free plan', () => {
  it('acceptance check 6: a measurement from 10 days ago is not listed, and 30 days is locked', async () => {
    await launchProgress({ measurements });

    expect(queryRow('45.0 cm')).toBeOnTheScreen();
    expect(queryRow('41.0 cm')).not.toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '30 days, locked' })).not.toBeChecked();
  });

  it('opens the paywall from a locked period', async () => {
    const app = await launchProgress({ measurements });

    await pressControl('radio', '30 days, locked');

    expect(app.getPathname()).toBe('/paywall');
  });

  it('says how many older measurements are kept', async () => {
    await launchProgress({ measurements });

    expect(screen.getByText('1 older jump is kept')).toBeOnTheScreen();
  });

  it('gives the last result when the period is empty', async () => {
    await launchProgress({ measurements: [{ ...measurements[0], localDate: '2024-03-09' }] });

    expect(screen.getByText('Your last result was 41.0 cm on 9 March 2024.')).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  it('switches the period without a network', async () => {
    const app = await launchProgress({ isPro: true, measurements });
    await app.setOnline(false);

    await pressControl('radio', '7 days');

    expect(screen.getByLabelText(/Last 7 days. 1 daily best\./)).toBeOnTheScreen();
  });

  it('remembers the metric and period after a restart', async () => {
    const app = await launchProgress({ isPro: true, measurements });
    await pressControl('radio', 'Sprint');
    await pressControl('radio', '1 year');

    app.restart();
    await openProgressTab();

    expect(screen.getByLabelText(/^10 m sprint graph. Last 1 year/)).toBeOnTheScreen();
  });

  it('falls back to 7 days when a pull to refresh finds that Pro has ended', async () => {
    const { athlete } = await launchProgress({ isPro: true, measurements });
    expect(queryRow('41.0 cm')).toBeOnTheScreen();
    await writeEntitlement(athlete.userId, new Date(Date.now() - 1000));

    await pullToRefresh();

    await waitFor(() => expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked());
    expect(queryRow('41.0 cm')).not.toBeOnTheScreen();
  });
});

it('follows a repeated metric link after another metric was chosen', async () => {
  await launchProgress({ measurements });
  await navigateTo('/progress?metric=sprint10');
  await pressControl('radio', 'Reach');
  await pressControl('tab', 'Home');

  await navigateTo('/progress?metric=sprint10');

  expect(screen.getByRole('radio', { name: 'Sprint' })).toBeChecked();
});

it('ignores an unknown metric in a link', async () => {
  await launchProgress({ measurements });

  await navigateTo('/progress?metric=marathon');

  expect(screen.getByRole('radio', { name: 'Standing' })).toBeChecked();
});

it.each([
  ['Measure now', '/measure/capture'],
  ['Goals', '/goals'],
])('leads from "%s" on an empty graph to %s', async (buttonName, expectedPathname) => {
  const app = await launchProgress();

  await pressButton(buttonName);

  expect(app.getPathname()).toBe(expectedPathname);
});
