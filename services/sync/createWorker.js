/**
 * Sends a request unless the worker is stopping, and rejects with `WorkerStoppedError` as soon as
 * it stops.
 *
 * @typedef {<T>(sendRequest: () => Promise<T>) => Promise<T>} RunUnlessStopped
 */

export class WorkerStoppedError extends Error {}

/**
 * Runs `task` on request, never concurrently. Requests during a run cause one more run.
 *
 * @param {(runUnlessStopped: RunUnlessStopped) => Promise<void>} task
 * @param {(error: Error) => void} reportError Receives the rejections of `task`.
 */
export const createWorker = (task, reportError) => {
  let currentRun = null;
  let isRequested = false;
  let isStopping = false;
  let rejectRequest = null;

  const runUnlessStopped = (sendRequest) =>
    new Promise((resolve, reject) => {
      rejectRequest = () => reject(new WorkerStoppedError('worker stopped during a request'));
      if (isStopping) {
        rejectRequest();
      } else {
        sendRequest().then(resolve, reject);
      }
    });

  const runWhileRequested = async () => {
    while (isRequested) {
      isRequested = false;
      isStopping = false;
      await task(runUnlessStopped).catch((error) => {
        if (!(error instanceof WorkerStoppedError)) {
          reportError(error);
        }
      });
    }
    currentRun = null;
  };

  return {
    /** Resolves when the worker is idle again. Never rejects. */
    requestRun: () => {
      isRequested = true;
      currentRun ??= runWhileRequested();
      return currentRun;
    },

    /** Abandons the request in flight, as a lost response, and resolves when the task has ended. */
    stop: async () => {
      isRequested = false;
      isStopping = true;
      rejectRequest?.();
      await currentRun;
    },

    getCurrentRun: () => currentRun,
  };
};
