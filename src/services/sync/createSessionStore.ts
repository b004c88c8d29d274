import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { requeueAllRows } from '../../db/repositories/syncQueueRepository';
import {
  findSession,
  replaceSession,
  type StoredSession,
} from '../../db/repositories/syncSessionRepository';
import { parseRecoveryKey, type RecoveryKey } from '../../models/recoveryKey';
import type { PersistedStore, ReadonlyStore } from '../../store/createPersistedStores';
import { syncQueueDefinition, type SyncQueueState } from '../../store/syncQueue';
import type { ServiceContext } from '../ServiceContext';

export interface Credentials extends StoredSession {
  token: string;
  recordKey: Uint8Array;
}

export type NewSession = Pick<
  Credentials,
  'sessionId' | 'accountId' | 'email' | 'serverUrl' | 'token'
>;

export interface SessionState {
  isLoaded: boolean;
  /** The latest session, also after it has ended. */
  session: StoredSession | null;
  /** Null while signed out. */
  credentials: Credentials | null;
}

/** Keeps the session in SQLite, and its token and the recovery key in the keychain. */
export interface SessionStore extends ReadonlyStore<SessionState> {
  load(): Promise<void>;
  /** Rejects when the keychain cannot be read. */
  readKey(accountId: string): Promise<RecoveryKey | null>;
  saveKey(accountId: string, key: RecoveryKey): Promise<void>;
  /** Resets the cursors and queues every row. `key` must already be saved. */
  beginSession(session: NewSession, key: RecoveryKey): Promise<void>;
  /** Removes the token. The recovery key and the queue remain. */
  endSession(): Promise<void>;
  /** Removes what remains of an account that the server has erased. */
  forgetAccount(accountId: string): Promise<void>;
}

// The session id ties a token to its row, and so to the server that issued it. A token that
// outlives the database, as the iOS keychain allows, is never used.
const getTokenName = (sessionId: string): string => `sync.token.${sessionId}`;
const getKeyName = (accountId: string): string => `sync.recoveryKey.${accountId}`;

export function createSessionStore(
  { database, device: { secretStore } }: ServiceContext,
  queue: PersistedStore<SyncQueueState>,
): SessionStore {
  const mutex = new Mutex();
  const { setState, ...store } = createStore<SessionState>(() => ({
    isLoaded: false,
    session: null,
    credentials: null,
  }));

  async function readKey(accountId: string): Promise<RecoveryKey | null> {
    const text = await secretStore.getSecret(getKeyName(accountId));
    return text === null ? null : parseRecoveryKey(text);
  }

  async function readCredentials(session: StoredSession): Promise<Credentials | null> {
    const token = await secretStore.getSecret(getTokenName(session.sessionId));
    const key = await readKey(session.accountId);
    return token !== null && key?.keyId === session.keyId
      ? { ...session, token, recordKey: key.recordKey }
      : null;
  }

  async function removeToken(): Promise<void> {
    const { session } = store.getState();
    if (session !== null) {
      await secretStore.removeSecret(getTokenName(session.sessionId));
    }
    setState({ credentials: null });
  }

  async function load(): Promise<void> {
    const session = await findSession(database);
    // An unreadable keychain reads as signed out until the next load, and is left as it is.
    const credentials = session && (await readCredentials(session).catch(() => null));
    setState({ isLoaded: true, session, credentials });
  }

  async function beginSession({ token, ...fields }: NewSession, key: RecoveryKey): Promise<void> {
    await removeToken();
    await secretStore.setSecret(getTokenName(fields.sessionId), token);
    const { acknowledgedRevisions } = queue.getState();
    const previousResendRevision = store.getState().session?.lastResendRevision ?? 0;
    const session = await database.runTransaction(async (transaction) => {
      const lastResendRevision = await requeueAllRows(transaction, (type) =>
        Math.max(acknowledgedRevisions[type], previousResendRevision),
      );
      const row = { ...fields, keyId: key.keyId, lastResendRevision, isAccountDeleted: false };
      await replaceSession(transaction, row);
      return row;
    });
    // Every row is now above these revisions, so resetting them leaves the queue as it is.
    await queue.update(syncQueueDefinition.initialState);
    setState({ session, credentials: { ...session, token, recordKey: key.recordKey } });
  }

  async function forgetAccount(accountId: string): Promise<void> {
    const { session } = store.getState();
    if (session?.accountId === accountId) {
      await removeToken();
      const deletedSession = { ...session, isAccountDeleted: true };
      await database.runTransaction((transaction) => replaceSession(transaction, deletedSession));
      setState({ session: deletedSession });
    }
    await secretStore.removeSecret(getKeyName(accountId));
  }

  return {
    ...store,
    readKey,
    saveKey: (accountId, key) => secretStore.setSecret(getKeyName(accountId), key.text),
    load: () => mutex.runExclusive(load),
    beginSession: (session, key) => mutex.runExclusive(() => beginSession(session, key)),
    endSession: () => mutex.runExclusive(removeToken),
    forgetAccount: (accountId) => mutex.runExclusive(() => forgetAccount(accountId)),
  };
}
