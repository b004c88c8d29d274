import { createStore } from 'zustand/vanilla';
import { createSyncClient, type ServerSession } from '../../api/createSyncClient';
import { countLiveRows } from '../../db/repositories/syncQueueRepository';
import { findSession } from '../../db/repositories/syncSessionRepository';
import { RECORD_TABLES } from '../../db/tables/recordTables';
import { createRecoveryKey, parseRecoveryKey, type RecoveryKey } from '../../models/recoveryKey';
import {
  CODE_LIFETIME_MS,
  createSignInSchema,
  MAX_CODE_ATTEMPT_COUNT,
  type SignInAddress,
} from '../../models/signIn';
import { hasSyncReason, SyncError } from '../../models/SyncError';
import type { PersistedStore, ReadonlyStore } from '../../store/createPersistedStores';
import { DISABLED_TOGGLES, listEnabledTypes, type SyncSettings } from '../../store/syncSettings';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';
import type { SessionStore } from './createSessionStore';

export type SignInStep =
  | 'email'
  | 'code'
  | 'accountChange'
  | 'enterKey'
  | 'lostKey'
  | 'eraseCloud'
  | 'saveKey'
  | 'chooseTypes';

export interface SignInState extends SignInAddress {
  step: SignInStep;
  /** True when the device has resumed its earlier sync, so that no further step is needed. */
  isFinished: boolean;
  /** The monotonic time of the latest code request. */
  codeRequestedAt: number;
  /** The address of the account that this device last synced with. Set for `accountChange`. */
  previousEmail: string;
  /** Whether this flow erased the account, so that the user signs in to a new one. */
  hasErasedAccount: boolean;
}

/** One attempt to sign in. Its methods reject with a `SyncError`, and can be called again. */
export interface SignInFlow {
  store: ReadonlyStore<SignInState>;
  /** Throws a ZodError when `address` is invalid. */
  requestCode(address: SignInAddress): Promise<void>;
  verifyCode(code: string): Promise<void>;
  confirmAccountChange(): Promise<void>;
  enterKey(text: string): Promise<void>;
  /** Erases the account whose key is lost, with its sessions, and returns to the first step. */
  eraseAccount(): Promise<void>;
  /** Moves to a step that needs no request. Returning to `email` revokes an unfinished session. */
  showStep(step: 'email' | 'enterKey' | 'lostKey' | 'eraseCloud' | 'chooseTypes'): void;
  /** Revokes a session that the server issued and this device has not begun. */
  revokeUnusedSession(): void;
}

export function createSignInFlow(
  { database, device, i18n, locks }: ServiceContext & { locks: LockService },
  sessions: SessionStore,
  settings: PersistedStore<SyncSettings>,
): SignInFlow {
  let previousSession = sessions.getState().session;
  const store = createStore<SignInState>(() => ({
    step: 'email',
    isFinished: false,
    email: previousSession?.email ?? '',
    serverUrl: previousSession?.serverUrl ?? device.configuration.syncServerUrl ?? '',
    codeRequestedAt: 0,
    previousEmail: '',
    hasErasedAccount: false,
  }));
  let pendingSession: (ServerSession & SignInAddress) | null = null;
  let failedAttemptCount = 0;

  function getPendingSession(): ServerSession & SignInAddress {
    if (pendingSession === null) {
      throw new SyncError('unauthorized');
    }
    return pendingSession;
  }

  function isAccountChange(): boolean {
    const { accountId, serverUrl } = getPendingSession();
    return (
      previousSession !== null &&
      (previousSession.accountId !== accountId || previousSession.serverUrl !== serverUrl)
    );
  }

  async function hasLocalData(): Promise<boolean> {
    const counts = await Promise.all(RECORD_TABLES.map((table) => countLiveRows(database, table)));
    return counts.some((count) => count > 0);
  }

  function revokeUnusedSession(): void {
    if (pendingSession !== null) {
      // Nothing else holds the token, so a failure leaves only an unusable row on the server.
      createSyncClient(pendingSession, device.clock)
        .deleteSession()
        .catch(() => undefined);
      pendingSession = null;
    }
  }

  /** A toggle that was turned on earlier is no consent to send data to this account. */
  async function resetUnconfirmedToggles(): Promise<void> {
    const { toggles } = settings.getState();
    if (isAccountChange()) {
      await settings.update({ toggles: DISABLED_TOGGLES });
    } else if (
      previousSession === null &&
      toggles.journal &&
      !(await locks.confirmIdentity(i18n.t('sync:identity.syncJournal')))
    ) {
      await settings.update({ toggles: { ...toggles, journal: false } });
    }
  }

  async function beginSession(key: RecoveryKey): Promise<void> {
    await resetUnconfirmedToggles();
    const { keyId, ...session } = getPendingSession();
    await sessions.beginSession(session, key);
    pendingSession = null;
    const isResuming = previousSession !== null && listEnabledTypes(settings.getState()).length > 0;
    if (settings.getState().unsavedKeyId === key.keyId) {
      store.setState({ step: 'saveKey' });
    } else {
      store.setState(isResuming ? { isFinished: true } : { step: 'chooseTypes' });
    }
  }

  /** Returns false when the account has another key. */
  async function registerKey({ keyId }: RecoveryKey): Promise<boolean> {
    try {
      await createSyncClient(getPendingSession(), device.clock).setAccountKey({ keyId });
      return true;
    } catch (error) {
      if (hasSyncReason(error, 'keyConflict')) {
        return false;
      }
      throw error;
    }
  }

  /** The key is in the keychain before the server learns its id, so a crash cannot lose it. */
  async function createFirstKey(accountId: string): Promise<RecoveryKey | null> {
    const key = (await sessions.readKey(accountId)) ?? createRecoveryKey();
    await sessions.saveKey(accountId, key);
    await settings.update({ unsavedKeyId: key.keyId });
    return (await registerKey(key)) ? key : null;
  }

  async function findStoredKey(accountId: string, keyId: string): Promise<RecoveryKey | null> {
    const key = await sessions.readKey(accountId).catch(() => null);
    return key?.keyId === keyId ? key : null;
  }

  async function resolveKey(): Promise<void> {
    const { accountId, keyId } = getPendingSession();
    const key = await (keyId === null
      ? createFirstKey(accountId)
      : findStoredKey(accountId, keyId));
    if (key === null) {
      store.setState({ step: 'enterKey' });
    } else {
      await beginSession(key);
    }
  }

  /** The server gives one answer for a wrong, an expired and an exhausted code. */
  function explainRejectedCode(): SyncError {
    failedAttemptCount += 1;
    if (device.clock.getMonotonicTime() - store.getState().codeRequestedAt >= CODE_LIFETIME_MS) {
      return new SyncError('expiredCode');
    }
    return new SyncError(
      failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT ? 'tooManyAttempts' : 'wrongCode',
    );
  }

  async function openSession(code: string): Promise<ServerSession & SignInAddress> {
    const { email, serverUrl } = store.getState();
    try {
      const session = await createSyncClient({ serverUrl }, device.clock).verifyCode({
        email,
        code,
      });
      return { ...session, email, serverUrl };
    } catch (error) {
      throw hasSyncReason(error, 'wrongCode') ? explainRejectedCode() : error;
    }
  }

  return {
    store,
    revokeUnusedSession,
    confirmAccountChange: resolveKey,
    async requestCode(address) {
      const { email, serverUrl } = createSignInSchema(device.configuration).parse(address);
      revokeUnusedSession();
      await createSyncClient({ serverUrl }, device.clock).requestCode({ email });
      failedAttemptCount = 0;
      const codeRequestedAt = device.clock.getMonotonicTime();
      store.setState({ step: 'code', email, serverUrl, codeRequestedAt });
    },
    async verifyCode(code) {
      // A code works once, so a retry after a later failure reuses its session.
      pendingSession ??= await openSession(code);
      // The session store is empty until it has loaded, which would hide an account change.
      previousSession = await findSession(database);
      if (isAccountChange() && (await hasLocalData())) {
        store.setState({ step: 'accountChange', previousEmail: previousSession?.email ?? '' });
      } else {
        await resolveKey();
      }
    },
    async enterKey(text) {
      const key = parseRecoveryKey(text);
      if (key === null) {
        throw new SyncError('mistypedKey');
      }
      // After a conflict the account's `keyId` is unknown here, and only the server can compare.
      const { accountId, keyId } = getPendingSession();
      if (!(keyId === null ? await registerKey(key) : key.keyId === keyId)) {
        throw new SyncError('otherAccountKey');
      }
      await sessions.saveKey(accountId, key);
      await beginSession(key);
    },
    async eraseAccount() {
      const session = getPendingSession();
      await createSyncClient(session, device.clock).deleteAccount();
      pendingSession = null;
      store.setState({ step: 'email', hasErasedAccount: true });
      await sessions.forgetAccount(session.accountId);
    },
    showStep(step) {
      if (step === 'email') {
        revokeUnusedSession();
      }
      store.setState({ step });
    },
  };
}
