/** Creates a set of listeners. `subscribe` returns the function that unsubscribes. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...parameters) => listeners.forEach((listener) => listener(...parameters)),
  };
};
