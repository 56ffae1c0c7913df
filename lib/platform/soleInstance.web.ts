const WAIT_BEFORE_TELLING_MS = 500;

/** Two tabs would overwrite each other's index and drafts, so a second one waits for the first to close. */
export function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, WAIT_BEFORE_TELLING_MS);
  return new Promise((resolve) => {
    void navigator.locks.request('grip-strength', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
}
