// The one path of every import: pick a file, read it, preview it against the vault, and commit.
import { assertNotCancelled, didSucceed, mapInTimeSlices } from '../async.js';
import { assertFileSize, identifyFile } from '../importers/index.js';
import { buildMergeChange, buildReplaceChange } from './changes.js';
import { classifyAccounts } from './classify.js';
import { proposePairs } from './pairs.js';

export function createImporter({ services: { files }, vault, accounts, records, lock }) {
  /** Resolves to the picked file's source (see identifyFile), or to null when the user cancels. */
  async function pickSource() {
    const file = await lock.runWithGracePeriod(files.pickFile);
    if (!file) return null;
    try {
      assertFileSize(file.size);
      return identifyFile(await file.readBytes());
    } catch (error) {
      await didSucceed(files.clearCache());
      throw error;
    }
  }

  /** Resolves to `{ incomingAccounts, skipped, warnings, isBackup }`. */
  async function readSource(source, passphrase, task) {
    const { accounts: fieldSets, ...reports } = await source.readAccounts({ passphrase, ...task });
    const incomingAccounts = await mapInTimeSlices(fieldSets, records.buildAccount);
    assertNotCancelled(task?.signal);
    return { incomingAccounts, ...reports, isBackup: source.isBackup };
  }

  async function buildPreview(content) {
    const savedAccounts = accounts.getState().accounts;
    const groups = await classifyAccounts(content.incomingAccounts, savedAccounts);
    // A backup is restored as the user had it.
    const pairs = content.isBackup ? [] : await proposePairs(groups.newAccounts, savedAccounts);
    return { ...content, savedAccounts, pairs, ...groups };
  }

  const previewImport = (content) => vault.runInQueue(() => buildPreview(content));

  /** `mode` is 'merge' or 'replace'. For `choices`, see buildMergeChange. */
  async function commitImport(shownPreview, { mode = 'merge', choices = {}, onProgress } = {}) {
    await vault.update(async () => {
      const isCurrent = shownPreview.savedAccounts === accounts.getState().accounts;
      const preview = isCurrent ? shownPreview : await buildPreview(shownPreview);
      const change =
        mode === 'replace'
          ? buildReplaceChange(preview)
          : buildMergeChange(preview, choices, records.getTimestamp());

      // After a full restore, the backup that was just read holds everything in the vault.
      if (preview.isBackup && (mode === 'replace' || preview.savedAccounts.length === 0)) {
        const exportedRevision = vault.getState().metadata.contentRevision + 1;
        change.metadata = { exportedRevision };
      }
      return { ...change, isContentChange: true, onProgress };
    });
  }

  return { pickSource, readSource, previewImport, commitImport };
}
