import { z } from 'zod';
import type { PersistedStoreDefinition } from './createPersistedStores';

const lockSettingsSchema = z.object({
  isAppLockOn: z.boolean(),
  isJournalLockOn: z.boolean(),
  /** Whether widgets and notifications show task titles and moods although the app lock is on. */
  showsContentOutsideApp: z.boolean(),
});

export type LockSettings = z.infer<typeof lockSettingsSchema>;

export const lockSettingsDefinition: PersistedStoreDefinition<LockSettings> = {
  key: 'locks',
  schema: lockSettingsSchema,
  initialState: { isAppLockOn: false, isJournalLockOn: false, showsContentOutsideApp: false },
  unreadableState: { isAppLockOn: true, isJournalLockOn: true, showsContentOutsideApp: false },
};

export type LockName = 'app' | 'journal';

export type UnlockStatus = 'locked' | 'prompting' | 'failed' | 'unlocked';

/** The lock state that lives in memory only, so that every launch starts locked. */
export interface LockSession {
  unlockStatuses: Record<LockName, UnlockStatus>;
  isAuthenticationAvailable: boolean;
  isInBackground: boolean;
  /** True from the moment a missing device passcode turns the locks off until the user is told. */
  hasLockOffNotice: boolean;
}

export const INITIAL_LOCK_SESSION: LockSession = {
  unlockStatuses: { app: 'locked', journal: 'locked' },
  isAuthenticationAvailable: true,
  isInBackground: false,
  hasLockOffNotice: false,
};

export interface LockState extends LockSettings, LockSession {
  isAppLocked: boolean;
  isJournalLocked: boolean;
  /** Whether widgets and notifications must omit task titles and moods. */
  hidesContentOutsideApp: boolean;
}

export function toLockState(settings: LockSettings, session: LockSession): LockState {
  return {
    ...settings,
    ...session,
    isAppLocked: settings.isAppLockOn && session.unlockStatuses.app !== 'unlocked',
    isJournalLocked: settings.isJournalLockOn && session.unlockStatuses.journal !== 'unlocked',
    hidesContentOutsideApp: settings.isAppLockOn && !settings.showsContentOutsideApp,
  };
}
