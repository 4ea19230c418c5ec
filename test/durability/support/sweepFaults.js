// Repeats an operation with a fault at each of its writes in turn.
import { didSucceed } from '../../../core/async.js';
import { cloneFakeDevice } from '../../fakes/fakeDevice.js';

export const FAULT_KINDS = ['stopBefore', 'stopDuring', 'failOnce', 'diskFull'];

/**
 * For each write of `run({ core, device })`, on a copy of `source` started by `launch(device)`,
 * calls `verify({ core, device, outcome })`. `outcome` is what the user saw: 'confirmed', 'refused'
 * or, when the app stopped, 'unknown'.
 */
export async function sweepFaults({ source, kind, launch, run, verify }) {
  for (let writeIndex = 0; ; writeIndex++) {
    const device = cloneFakeDevice(source);
    const core = await launch(device);
    const { faults } = device;
    const initialWriteCount = faults.getWriteCount();
    faults.planFault(kind, writeIndex);
    const result = (await didSucceed(run({ core, device }))) ? 'confirmed' : 'refused';
    if (faults.getWriteCount() - initialWriteCount <= writeIndex) return;

    try {
      await verify({ core, device, outcome: faults.isStopped() ? 'unknown' : result });
    } catch (error) {
      throw new Error(`After ${kind} at write index ${writeIndex}: ${error.message}`, {
        cause: error,
      });
    }
  }
}
