type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another. A failure goes to its own caller and does not stop the next task. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/** Makes runs of `task` take turns, with all the calls made during one run sharing the next. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const queue = createQueue();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= queue(() => {
      waiting = null;
      return task();
    }));
}
