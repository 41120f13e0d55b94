/**
 * Wraps `runTask` so that its runs never overlap. Each call settles with a run that starts after that call,
 * and the calls made during one run share the next.
 */
export function coalesceCalls<Result>(
  runTask: () => Promise<Result>,
): () => Promise<Result> {
  let lastPromise: Promise<unknown> = Promise.resolve();
  let queuedPromise: Promise<Result> | null = null;

  return () => {
    if (!queuedPromise) {
      queuedPromise = lastPromise.then(() => {
        queuedPromise = null;
        return runTask();
      });
      lastPromise = queuedPromise.catch(() => {});
    }
    return queuedPromise;
  };
}
