export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): RunTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Like a mutex, but calls that arrive while a run is waiting to start share that run. */
export function createCoalescer<Result>() {
  const runExclusive = createMutex();
  let waitingRun: Promise<Result> | null = null;
  return (task: () => Promise<Result>): Promise<Result> => {
    waitingRun ??= runExclusive(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}

export type Coalescer<Result> = ReturnType<typeof createCoalescer<Result>>;
