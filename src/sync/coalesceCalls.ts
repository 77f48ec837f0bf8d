import pLimit from 'p-limit';

/**
 * Returns a function that runs `task`, never concurrently. The calls made during one run share the
 * next run, so they do not queue up behind a slow connection.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueue = pLimit(1);
  let nextRun: Promise<void> | undefined;
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = undefined;
      return task();
    });
    return nextRun;
  };
}
