/**
 * Creates a function that runs asynchronous tasks one at a time, in call order. A rejected task
 * rejects only its own caller.
 *
 * @returns {<T>(task: () => Promise<T>) => Promise<T>}
 */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
};
