import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LineChart } from 'react-native-gifted-charts';

import { MeasurementList } from '@/components/progress/MeasurementList';

import { launchProgress } from './progressScreen';
import { buildDailySeeds } from '../../support/progressSeeds';
import { pressButton, pressControl } from '../../support/renderApp';

// Both wrap the real component, to count its renders.
jest.mock('react-native-gifted-charts', () => ({
  LineChart: jest.fn(jest.requireActual('react-native-gifted-charts').LineChart),
}));
jest.mock('@/components/progress/MeasurementList', () => ({
  MeasurementList: jest.fn(
    jest.requireActual('@/components/progress/MeasurementList').MeasurementList,
  ),
}));

const seed = { isPro: true, measurements: buildDailySeeds('standing', [42, 46, 44.5], 3) };
/** Positions near each point, in the presets' 750 pt window. */
const POINT_X = { first: 10, middle: 350, last: 700 };

const getHeadline = () => screen.getByTestId('chart-headline');

function fireGesture(testId, xPositions) {
  const moves = xPositions.map((x) => ({ state: State.ACTIVE, x }));
  return act(async () => fireGestureHandler(getByGestureTestId(testId), moves));
}

function stepGraph(actionName) {
  const event = { nativeEvent: { actionName } };
  return act(async () => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', event));
}

it('reads the latest value, the change and the statistics without a touch', async () => {
  await launchProgress(seed);

  expect(getHeadline()).toHaveTextContent(/Latest.*44\.5cm2\.5 cm in 6 days/);
  for (const label of ['Best: 46.0 cm', 'Average: 44.2 cm', 'Per week: +2.9 cm']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('shows the value and record status of the point nearest to a tap', async () => {
  await launchProgress(seed);

  await fireGesture('chart-tap', [POINT_X.middle]);

  expect(getHeadline()).toHaveTextContent(/46\.0cmRecord$/);
});

it('plays one haptic tick for each newly selected point', async () => {
  await launchProgress(seed);
  selectionAsync.mockClear();

  for (const x of [POINT_X.first, POINT_X.first + 5, POINT_X.middle])
    await fireGesture('chart-drag', [x]);

  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it('re-renders neither the series nor the list during a drag', async () => {
  const app = await launchProgress({ ...seed, goals: [{ metric: 'standing', targetValue: 50 }] });
  await screen.findByText('Goal 50 cm');
  await app.setOnline(false);
  const getRenderCounts = () => [LineChart, MeasurementList].map(({ mock }) => mock.calls.length);
  const initialRenderCounts = getRenderCounts();

  await fireGesture('chart-drag', [POINT_X.last, POINT_X.middle, POINT_X.first]);

  expect(getHeadline()).toHaveTextContent(/42\.0cmPast record$/);
  expect(initialRenderCounts).not.toContain(0);
  expect(getRenderCounts()).toEqual(initialRenderCounts);
});

it.each([
  ['its button', () => pressButton('Show latest')],
  ['a change of period', () => pressControl('radio', 'All')],
])('returns to the latest value after %s', async (_name, clearSelection) => {
  await launchProgress(seed);
  await fireGesture('chart-tap', [POINT_X.first]);

  await clearSelection();

  expect(getHeadline()).toHaveTextContent(/^Latest/);
});

it('lets a screen reader step through the points', async () => {
  await launchProgress(seed);

  for (const actionName of ['decrement', 'decrement', 'decrement', 'increment'])
    await stepGraph(actionName);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^46\.0 cm, .*, Record, 2 of 3$/,
  });
});

it('draws one point as a marker without a line', async () => {
  await launchProgress({ measurements: buildDailySeeds('standing', [45]) });

  expect(screen.getByTestId('record-point-45.0')).toBeOnTheScreen();
  expect(
    screen.queryByTestId('series-line', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});
