// The wall clock, which the user can change, and the monotonic clock, which stops in deep sleep.
export const clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
