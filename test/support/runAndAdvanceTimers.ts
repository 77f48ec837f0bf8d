import { act } from '@testing-library/react-native';

/** Runs `action`, then fires at once the timers that it set for the next `elapsedMs`. */
export async function runAndAdvanceTimers(action, elapsedMs) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  try {
    await action();
    act(() => jest.advanceTimersByTime(elapsedMs));
  } finally {
    // What the fired timers start asynchronously, such as a request, needs real timers.
    await act(async () => void jest.useRealTimers());
  }
}
