// Exports the vault. An export counts only when the user says that they kept the file.
import { format } from 'date-fns/format';

import { AppError } from '../errors.js';
import { getIsoTimestamp } from '../time.js';
import { encryptBackup } from './format.js';

export function createExporter({ services: { files, random, clock }, vault, accounts, lock }) {
  /** Returns `{ name, text, accountCount, contentRevision }`. `task` is `{ onProgress, signal }`. */
  async function createBackup(passphrase, task) {
    const snapshot = await vault.runInQueue(() => ({
      ...accounts.getState(),
      ...vault.getState(),
    }));
    return {
      name: `scanlatch-backup-${format(clock.getWallTime(), 'yyyy-MM-dd-HHmm')}.json`,
      text: await encryptBackup(snapshot.accounts, passphrase, random, task),
      accountCount: snapshot.accounts.length,
      contentRevision: snapshot.metadata.contentRevision,
    };
  }

  async function shareBackup({ name, text }) {
    // The share sheet is native, so it would be drawn above the lock.
    if (lock.getState().status !== 'unlocked') throw new AppError('vaultLocked');
    try {
      await lock.runWithGracePeriod(() => files.shareFile(name, text));
    } catch {
      throw new AppError('shareFailed');
    }
  }

  async function confirmBackupKept({ contentRevision }) {
    const lastExportAt = getIsoTimestamp(clock);
    await vault.update(() => ({ metadata: { exportedRevision: contentRevision, lastExportAt } }));
  }

  return { createBackup, shareBackup, confirmBackupKept };
}

export function hasUnexportedChanges({ contentRevision, exportedRevision }) {
  return contentRevision !== exportedRevision;
}
