export const crashReporter = {
  recordError: (error) => console.warn('crashReporter.recordError:', error),
};
