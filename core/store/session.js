// One opened vault: loads its accounts, and turns each change into a single commit.
import { mapInTimeSlices } from '../async.js';
import { AppError } from '../errors.js';
import { createAccountPages } from './accountPages.js';
import { createEventBuckets } from './eventBuckets.js';

// With these the stored state is unknown, so any write could supersede intact data.
const READ_ONLY_REASONS = ['storageUnavailable', 'newerFormat'];

/** Returns `{ session, accounts }`. Damage is reported by `session.getDamage`, not thrown. */
export async function openSession(pageStore) {
  const { root, damageReason, orphanKeys, singleCopyKeys } = await pageStore.open();
  const accountPages = createAccountPages(pageStore);
  const eventBuckets = createEventBuckets(pageStore, root.eventBuckets);
  const accounts = await accountPages.load(root.accountPages);
  let metadata = root.metadata;
  let rootDamageReason = damageReason;

  function getDamage() {
    const unreadablePages = accountPages.getUnreadablePages();
    if (!rootDamageReason && unreadablePages.length === 0) return null;
    // A rebuilt root does not know how many accounts an unreadable page held.
    const isCountKnown = unreadablePages.every((page) => page.count > 0);
    return {
      reason: rootDamageReason ?? (isCountKnown ? 'pagesLost' : 'uncountedPagesLost'),
      isWritable: !READ_ONLY_REASONS.includes(rootDamageReason),
      unreadableCount: unreadablePages.reduce((total, page) => total + page.count, 0),
    };
  }

  async function commit({ metadata: metadataChanges, isContentChange, onProgress, ...rest }) {
    if (READ_ONLY_REASONS.includes(rootDamageReason)) throw new AppError(rootDamageReason);
    const change = { putAccounts: [], removeAccountIds: [], ...rest };
    const accountPlan = await accountPages.prepareChange(change);
    const eventPlan = await eventBuckets.prepareChange(change);
    const contentRevision = metadata.contentRevision + (isContentChange ? 1 : 0);
    const nextMetadata = { ...metadata, ...metadataChanges, contentRevision };

    await pageStore.commit({
      root: {
        accountPages: accountPlan.references,
        eventBuckets: eventPlan.references,
        metadata: nextMetadata,
      },
      newPages: [...accountPlan.newPages, ...eventPlan.newPages],
      replacedKeys: [...accountPlan.replacedKeys, ...eventPlan.replacedKeys],
      onProgress,
    });

    accountPlan.applyChange();
    eventPlan.applyChange();
    metadata = nextMetadata;
    rootDamageReason = undefined;
  }

  // Loading repaired the account pages. Reading an event page repairs it in the same way.
  const eventKeys = Object.values(root.eventBuckets).map((bucket) => bucket.key);
  const eventKeysToRepair = singleCopyKeys.filter((key) => eventKeys.includes(key));
  await mapInTimeSlices(eventKeysToRepair, pageStore.readPage);
  // In a damaged vault an orphan may be the last copy of an account.
  if (!getDamage()) await pageStore.removeObsolete(orphanKeys);

  const { readAccountEvents, readAllEvents } = eventBuckets;
  const getMetadata = () => metadata;
  return {
    session: { commit, getDamage, getMetadata, readAccountEvents, readAllEvents },
    accounts,
  };
}
