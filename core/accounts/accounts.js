// Reading, adding, changing and deleting accounts.
import { AppError } from '../errors.js';
import { generateOtpCode } from '../otp/generate.js';
import { getUnixSeconds } from '../time.js';
import { combineFields } from './combine.js';
import { getDuplicateKey } from './duplicates.js';
import { reviseAccount } from './revise.js';
import { isCodeOnly, isPasswordOnly } from './twins.js';

export function createAccounts({ vault, accountIndex, records, clock }) {
  const { getState, subscribe, getAccount } = accountIndex;

  function requireAccount(id) {
    const account = getAccount(id);
    if (!account) throw new AppError('accountNotFound');
    return account;
  }

  function findDuplicate(fields) {
    const key = getDuplicateKey(fields);
    if (key === null) return undefined;
    return getState().accounts.find(
      (account) => account.login === fields.login && getDuplicateKey(account) === key,
    );
  }

  async function saveAccount(buildAccount) {
    const change = await vault.update(() => ({
      putAccounts: [buildAccount()],
      isContentChange: true,
    }));
    return change.putAccounts[0];
  }

  function createAccount(fields) {
    return saveAccount(() => records.buildAccount(fields));
  }

  function updateAccount(id, changes) {
    return saveAccount(() => reviseAccount(requireAccount(id), changes, records.getTimestamp()));
  }

  async function deleteAccount(id) {
    await vault.update(() => ({
      removeAccountIds: [requireAccount(id).id],
      isContentChange: true,
    }));
  }

  /** Moves a code-only account into its password twin, in one commit. */
  async function combineAccounts(passwordAccountId, codeAccountId) {
    await vault.update(() => {
      const [twin, codeAccount] = [passwordAccountId, codeAccountId].map(requireAccount);
      if (!isPasswordOnly(twin) || !isCodeOnly(codeAccount)) throw new AppError('cannotCombine');
      const changes = combineFields(twin, codeAccount);
      return {
        putAccounts: [reviseAccount(twin, changes, records.getTimestamp())],
        removeAccountIds: [codeAccountId],
        isContentChange: true,
      };
    });
  }

  /** Returns the current code. A HOTP code is released only after the next counter is stored. */
  async function takeOtpCode(id) {
    let { otp } = requireAccount(id);
    if (otp.type === 'hotp') {
      await vault.update(() => {
        const account = requireAccount(id);
        otp = account.otp;
        return { putAccounts: [{ ...account, otp: { ...otp, counter: otp.counter + 1 } }] };
      });
    }
    return generateOtpCode(otp, getUnixSeconds(clock));
  }

  return {
    getState,
    subscribe,
    getAccount,
    requireAccount,
    findDuplicate,
    createAccount,
    updateAccount,
    deleteAccount,
    combineAccounts,
    takeOtpCode,
  };
}
