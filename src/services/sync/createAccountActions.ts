import { createSyncClient, type SyncClient } from '../../api/createSyncClient';
import { hasSyncReason, SyncError } from '../../models/SyncError';
import type { PersistedStore } from '../../store/createPersistedStores';
import { DISABLED_TOGGLES, type SyncSettings } from '../../store/syncSettings';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';
import type { Credentials, SessionStore } from './createSessionStore';

export type KeyDisclosure =
  { status: 'shown'; text: string } | { status: 'declined' } | { status: 'missing' };

export interface AccountActions {
  /** Confirms the user's identity first, when a lock is on. */
  revealRecoveryKey(): Promise<KeyDisclosure>;
  confirmKeySaved(): Promise<void>;
  /** Works offline. Keeps the local data, the queue, the toggles and the recovery key. */
  signOut(): Promise<void>;
  signOutOtherDevices(): Promise<void>;
  /** Resolves only when the server has confirmed the erasure. Keeps the local data. */
  deleteAccount(): Promise<void>;
}

export function createAccountActions(
  { device: { clock }, i18n, locks }: ServiceContext & { locks: LockService },
  sessions: SessionStore,
  settings: PersistedStore<SyncSettings>,
): AccountActions {
  async function sendRequest(send: (client: SyncClient) => Promise<void>): Promise<Credentials> {
    const { credentials } = sessions.getState();
    if (credentials === null) {
      throw new SyncError('unauthorized');
    }
    try {
      await send(createSyncClient(credentials, clock));
      return credentials;
    } catch (error) {
      if (hasSyncReason(error, 'unauthorized')) {
        await sessions.endSession();
      }
      throw error;
    }
  }

  return {
    async revealRecoveryKey() {
      if (!(await locks.confirmIdentity(i18n.t('sync:identity.showKey')))) {
        return { status: 'declined' };
      }
      const { session } = sessions.getState();
      const key = session && (await sessions.readKey(session.accountId));
      return key !== null && key.keyId === session?.keyId
        ? { status: 'shown', text: key.text }
        : { status: 'missing' };
    },
    confirmKeySaved: () => settings.update({ unsavedKeyId: null }),
    async signOut() {
      const { credentials } = sessions.getState();
      await sessions.endSession();
      if (credentials !== null) {
        // The only copy of the token is gone, so sign-out does not wait for the revocation.
        createSyncClient(credentials, clock)
          .deleteSession()
          .catch(() => undefined);
      }
    },
    async signOutOtherDevices() {
      await sendRequest((client) => client.deleteOtherSessions());
    },
    async deleteAccount() {
      // A retry after a local failure has no token, and needs no second confirmation.
      const { session } = sessions.getState();
      const { accountId } = session?.isAccountDeleted
        ? session
        : await sendRequest((client) => client.deleteAccount());
      await sessions.forgetAccount(accountId);
      await settings.update({ toggles: DISABLED_TOGGLES, unsavedKeyId: null });
    },
  };
}
