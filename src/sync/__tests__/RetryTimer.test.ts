import { RetryTimer } from '../RetryTimer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getNextDelayMs(timer) {
  const startMs = jest.now();
  timer.schedule();
  jest.runAllTimers();
  return jest.now() - startMs;
}

it('doubles the delay from 1 s up to 60 s', () => {
  const timer = new RetryTimer(jest.fn());

  const delaysS = Array.from({ length: 8 }, () => getNextDelayMs(timer) / 1000);

  expect(delaysS).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

it('starts again from 1 s after resetDelay', () => {
  const timer = new RetryTimer(jest.fn());
  getNextDelayMs(timer);

  timer.resetDelay();

  expect(getNextDelayMs(timer)).toBe(1000);
});

it('runs one retry for several failures', () => {
  const onTimeout = jest.fn();
  const timer = new RetryTimer(onTimeout);

  timer.schedule();
  timer.schedule();
  jest.runAllTimers();

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
