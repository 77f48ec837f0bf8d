import { setImmediate } from 'node:timers/promises';

import { coalesceCalls } from '../coalesceCalls';

it('runs the task once more for all the calls made during a run', async () => {
  let finishFirstRun;
  const task = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
  const runTask = coalesceCalls(task);
  runTask();
  await setImmediate();

  const laterCalls = [runTask(), runTask(), runTask()];
  await setImmediate();
  expect(task).toHaveBeenCalledTimes(1);
  finishFirstRun();
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs the task again after a failed run', async () => {
  const runTask = coalesceCalls(jest.fn().mockRejectedValueOnce(new Error('Injected failure')));

  await expect(runTask()).rejects.toThrow('Injected failure');
  await expect(runTask()).resolves.toBeUndefined();
});
