// The vault's life cycle and its write queue. Closing waits for the operations that are in flight.
import { Mutex } from 'async-mutex';

import { AppError } from '../errors.js';
import { createObservable } from '../observable.js';
import { createPageStore } from './pageStore.js';
import { EMPTY_ROOT } from './root.js';
import { openSession } from './session.js';

const CLOSED_STATE = { status: 'closed', damage: null, metadata: EMPTY_ROOT.metadata };

export function createVault({ replicas, random, accountIndex }) {
  const { getState, setState, subscribe } = createObservable({ ...CLOSED_STATE, eventRevision: 0 });
  const queue = new Mutex();
  let session = null;
  let operationCount = 0;
  let isClosing = false;

  function publishSession(changes) {
    const damage = session.getDamage();
    const status = damage ? 'damaged' : 'ready';
    setState({ status, damage, metadata: session.getMetadata(), ...changes });
  }

  function closeIfIdle() {
    if (!isClosing || operationCount > 0) return;
    isClosing = false;
    session = null;
    setState(CLOSED_STATE);
    accountIndex.replaceAll([]);
  }

  /** Runs `operation`, and keeps the key and the accounts in memory until it settles. */
  async function keepOpen(operation) {
    if (getState().status === 'closed') throw new AppError('vaultLocked');
    operationCount += 1;
    try {
      return await operation();
    } finally {
      operationCount -= 1;
      closeIfIdle();
    }
  }

  function runInQueue(operation) {
    return keepOpen(() =>
      queue.runExclusive(() => {
        if (!session) throw new AppError('storageUnavailable');
        return operation();
      }),
    );
  }

  async function loadSession(vaultKey) {
    try {
      const opened = await openSession(createPageStore({ replicas, random, vaultKey }));
      session = opened.session;
      accountIndex.replaceAll(opened.accounts);
    } catch {
      session = null;
      setState({
        status: 'damaged',
        damage: { reason: 'storageUnavailable', isWritable: false, unreadableCount: 0 },
      });
      return;
    }
    publishSession();
  }

  async function open(vaultKey) {
    isClosing = false;
    if (getState().status !== 'closed') return;
    setState({ status: 'opening' });
    await keepOpen(() => queue.runExclusive(() => loadSession(vaultKey)));
  }

  /** Resolves once the key and the accounts have been dropped, or the vault has been reopened. */
  function close() {
    isClosing = true;
    return new Promise((resolve) => {
      const unsubscribe = subscribe(() => {
        if (isClosing) return;
        unsubscribe();
        resolve();
      });
      closeIfIdle();
    });
  }

  /**
   * Commits, all or nothing, the change that `buildChange` returns, and resolves to that change:
   * `{ putAccounts, removeAccountIds, replaceAll, addEvent, metadata, isContentChange, onProgress }`.
   * `buildChange` runs inside the queue, so it sees the result of every earlier change.
   */
  function update(buildChange) {
    return runInQueue(async () => {
      const change = await buildChange();
      await session.commit(change);
      const { putAccounts = [], removeAccountIds = [], replaceAll, addEvent } = change;
      if (replaceAll) accountIndex.replaceAll(putAccounts);
      else accountIndex.applyChanges(putAccounts, removeAccountIds);
      const changesEvents = addEvent || replaceAll || removeAccountIds.length > 0;
      publishSession({ eventRevision: getState().eventRevision + (changesEvents ? 1 : 0) });
      return change;
    });
  }

  function writeEmptyVault(vaultKey) {
    return createPageStore({ replicas, random, vaultKey }).commit({ root: EMPTY_ROOT });
  }

  return {
    getState,
    subscribe,
    writeEmptyVault,
    open,
    close,
    keepOpen,
    runInQueue,
    update,
    readAccountEvents: (accountId) => runInQueue(() => session.readAccountEvents(accountId)),
    readAllEvents: () => runInQueue(() => session.readAllEvents()),
  };
}
