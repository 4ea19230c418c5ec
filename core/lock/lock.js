// The lock's state machine: starting, then setup, locked, unlocked, keyMissing or unavailable.
import { Mutex } from 'async-mutex';

import { didSucceed } from '../async.js';
import { AppError } from '../errors.js';
import { createObservable } from '../observable.js';
import { eraseStoredVault, inspectStoredVault } from '../store/storedVault.js';
import { createAttempts } from './attempts.js';
import { createAutoLock } from './autoLock.js';
import { createBiometricKey } from './biometricKey.js';
import { createPinKey } from './pinKey.js';
import { assertValidPin } from './pinRecord.js';

export function createLock({ services, settings, replicas, vault }) {
  const { fileStorage, biometrics, clock } = services;
  const { getState, setState, subscribe } = createObservable({
    status: 'starting',
    isInBackground: false,
    isLockedByUser: false,
  });
  const attempts = createAttempts({ settings, fileStorage, clock });
  const autoLock = createAutoLock({ settings, clock, onLock: lockNow });
  const { runWithGracePeriod } = autoLock;
  const pinKey = createPinKey({ services, settings, attempts });
  const biometricKey = createBiometricKey({ biometrics, settings, runWithGracePeriod });
  const queue = new Mutex();
  let vaultKey = null;
  let lockRequestCount = 0;

  /** Runs `operation` in the queue, provided that the status is one of `allowedStatuses` by then. */
  function defineOperation(allowedStatuses, operation) {
    return (...parameters) =>
      queue.runExclusive(() => {
        if (!allowedStatuses.includes(getState().status)) throw new AppError('vaultLocked');
        return operation(...parameters);
      });
  }

  function lockNow() {
    lockRequestCount += 1;
    if (getState().status !== 'unlocked') return;
    vaultKey = null;
    setState({ status: 'locked' });
    vault.close();
  }

  /** Lock does not prompt by itself after this: face recognition would unlock again at once. */
  function lockByUser() {
    setState({ isLockedByUser: true });
    lockNow();
  }

  async function unlockWithKey(readVaultKey) {
    const initialLockRequestCount = lockRequestCount;
    const key = await readVaultKey();
    // The auto-lock time can run out while a derivation is suspended in the background.
    if (lockRequestCount !== initialLockRequestCount) {
      setState({ status: 'locked' });
      return;
    }
    vaultKey = key;
    const opening = vault.open(key);
    setState({ status: 'unlocked', isLockedByUser: false });
    await opening;
  }

  async function unlockWithPin(pin) {
    await unlockWithKey(() => pinKey.readVaultKey(pin));
    await pinKey.repair();
    // An interrupted change of the setting can leave the fingerprint's copy of the key behind.
    if (!settings.getState().biometricEnabled) await biometricKey.clear();
  }

  async function detectStatus() {
    const { exists, acceptsKeyId } = await inspectStoredVault(replicas);
    if (!exists) return 'setup';
    return (await pinKey.load(acceptsKeyId)) ? 'locked' : 'keyMissing';
  }

  async function refreshStatus() {
    setState({ status: await detectStatus().catch(() => 'unavailable') });
  }

  async function initialize() {
    // Default settings would forget the failed attempts.
    if (!(await didSucceed(settings.load()))) {
      setState({ status: 'unavailable' });
      return;
    }
    await attempts.load();
    await refreshStatus();
  }

  async function clearKeys() {
    await biometricKey.clear();
    await pinKey.clear();
  }

  async function createVault(pin) {
    assertValidPin(pin);
    // A store that read as empty at start may have come back, and its key must then survive.
    if ((await inspectStoredVault(replicas)).exists) return refreshStatus();
    return unlockWithKey(async () => {
      const key = pinKey.generateVaultKey();
      await clearKeys();
      await settings.reset();
      await pinKey.setPin(key, pin);
      await attempts.reset();
      await vault.writeEmptyVault(key);
      return key;
    });
  }

  async function changePin(currentPin, newPin) {
    assertValidPin(newPin);
    await pinKey.setPin(await pinKey.readVaultKey(currentPin), newPin);
  }

  function recoverWithBiometrics(promptText, newPin) {
    assertValidPin(newPin);
    return unlockWithKey(async () => {
      const { acceptsKeyId } = await inspectStoredVault(replicas);
      const key = await biometricKey.readVaultKey(promptText, acceptsKeyId);
      await pinKey.setPin(key, newPin);
      await attempts.reset();
      return key;
    });
  }

  /** The keys go first, so an interrupted erase leaves nothing that can be decrypted. */
  async function eraseVault(promptText) {
    if (!(await runWithGracePeriod(() => biometrics.confirmDeviceOwner(promptText)))) {
      throw new AppError('ownerNotConfirmed');
    }
    lockNow();
    await vault.close();
    try {
      await clearKeys();
      await eraseStoredVault(replicas);
    } finally {
      await refreshStatus();
    }
  }

  const readBiometricKey = (promptText) => biometricKey.readVaultKey(promptText, pinKey.hasKeyId);

  function handleAppState(state) {
    autoLock.handleAppState(state);
    if (state === 'active') setState({ isInBackground: false });
    if (state === 'background') {
      setState({ isInBackground: true, isLockedByUser: false });
      queue.runExclusive(attempts.clearServedLockout);
    }
  }

  return {
    getState,
    subscribe,
    lockNow,
    lockByUser,
    handleAppState,
    runWithGracePeriod,
    getLockoutSeconds: attempts.getLockoutSeconds,
    isBiometricAvailable: biometricKey.isAvailable,
    initialize: defineOperation(['starting', 'unavailable', 'keyMissing'], initialize),
    createVault: defineOperation(['setup'], createVault),
    unlockWithPin: defineOperation(['locked'], unlockWithPin),
    unlockWithBiometrics: defineOperation(['locked'], (promptText) =>
      unlockWithKey(() => readBiometricKey(promptText)),
    ),
    verifyPin: defineOperation(['unlocked'], async (pin) => {
      await pinKey.readVaultKey(pin);
    }),
    verifyBiometrics: defineOperation(['unlocked'], async (promptText) => {
      await readBiometricKey(promptText);
    }),
    changePin: defineOperation(['unlocked'], changePin),
    enableBiometrics: defineOperation(['unlocked'], (promptText) =>
      biometricKey.enable(vaultKey, promptText),
    ),
    disableBiometrics: defineOperation(['unlocked'], biometricKey.disable),
    recoverWithBiometrics: defineOperation(['keyMissing'], recoverWithBiometrics),
    eraseVault: defineOperation(['locked', 'unlocked', 'keyMissing', 'unavailable'], eraseVault),
  };
}
