// Fills a vault with numbered accounts in one commit.
import { createRecordFactory } from '../../core/recordFactory.js';
import { ACCOUNT_FIELDS } from './sampleData.js';

/** Resolves to the accounts in title order: "Account 0000", "Account 0001" and so on. */
export async function addAccounts({ core, device }, accountCount, fields) {
  const { buildAccount } = createRecordFactory(device.services);
  const putAccounts = Array.from({ length: accountCount }, (_, index) => {
    const title = `Account ${String(index).padStart(4, '0')}`;
    return buildAccount({ ...ACCOUNT_FIELDS, title, host: `site${index}.test`, ...fields });
  });
  await core.vault.update(() => ({ putAccounts }));
  return putAccounts;
}
