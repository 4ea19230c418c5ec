// Stand-in for the native timer that keeps running while the app is in the background.
export const backgroundTimer = {
  schedule(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
