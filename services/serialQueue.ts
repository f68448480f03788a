export type SerialQueue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another. A job that fails does not hold up the next. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = Promise.allSettled([result]);
    return result;
  };
}
