// Numbers the writes of a fake device, and makes chosen ones fail.
export function createFaultInjector() {
  let writeCount = 0;
  let plannedFault = null;
  let isStopped = false;
  let isDiskFull = false;

  /**
   * Returns the result of the next write: 'ok', 'torn' (it fails part-way) or 'lost' (it fails and
   * changes nothing). `operation` is 'set' or 'remove'; a full disk still allows a remove.
   */
  function beginWrite(operation) {
    if (isStopped) return 'lost';
    writeCount += 1;
    if (plannedFault?.writeNumber === writeCount) {
      isStopped = plannedFault.kind.startsWith('stop');
      isDiskFull ||= plannedFault.kind === 'diskFull';
      return plannedFault.kind === 'stopBefore' ? 'lost' : 'torn';
    }
    return isDiskFull && operation === 'set' ? 'torn' : 'ok';
  }

  return {
    beginWrite,
    getWriteCount: () => writeCount,
    isStopped: () => isStopped,

    /** `kind` is 'stopBefore', 'stopDuring', 'failOnce' or 'diskFull'. Index 0 is the next write. */
    planFault(kind, writeIndex) {
      plannedFault = { kind, writeNumber: writeCount + writeIndex + 1 };
    },

    setDiskFull(value) {
      isDiskFull = value;
    },

    clearPlannedFault() {
      plannedFault = null;
      isStopped = false;
    },
  };
}
