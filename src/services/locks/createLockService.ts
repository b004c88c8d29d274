import { createStore } from 'zustand/vanilla';
import type { LifecycleState } from '../../device/AppLifecycle';
import type { AuthenticationResult } from '../../device/DeviceAuthenticator';
import type { Unsubscribe } from '../../device/Unsubscribe';
import { SECOND_MS } from '../../models/time';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import {
  INITIAL_LOCK_SESSION,
  lockSettingsDefinition,
  toLockState,
  type LockName,
  type LockSession,
  type LockSettings,
  type LockState,
  type UnlockStatus,
} from '../../store/locks';
import { combineSubscriptions } from '../combineSubscriptions';
import type { ServiceContext } from '../ServiceContext';

export const LOCK_GRACE_PERIOD_MS = 60 * SECOND_MS;

export interface LockService {
  store: ReadonlyStore<LockState>;
  unlockApp(): Promise<boolean>;
  /** Resolves with true when the journal is unlocked, without a prompt if it already was. */
  unlockJournal(): Promise<boolean>;
  lockJournal(): void;
  /** Resolves with true, without a prompt, when no lock is on. `reason` appears in the prompt. */
  confirmIdentity(reason: string): Promise<boolean>;
  /** Authenticates first, and resolves with false when that does not succeed. */
  updateSettings(change: Partial<LockSettings>): Promise<boolean>;
  refreshAvailability(): Promise<void>;
  dismissLockOffNotice(): void;
  start(): Unsubscribe;
}

export function createLockService({ device, persistedStores, i18n }: ServiceContext): LockService {
  const { authenticator, clock, lifecycle, privacyCover } = device;
  const settings = persistedStores.create(lockSettingsDefinition);
  let session = INITIAL_LOCK_SESSION;
  const store = createStore(() => toLockState(settings.getState(), session));
  let openPrompt: Promise<AuthenticationResult> | null = null;
  /** On the monotonic clock. Null while the app is in the foreground. */
  let backgroundStartTime: number | null = null;
  let shouldPromptWhenActive = true;

  function publishState(change: Partial<LockSession> = {}): void {
    session = { ...session, ...change };
    store.setState(toLockState(settings.getState(), session));
  }
  settings.subscribe(() => publishState());

  function setUnlockStatus(name: LockName, status: UnlockStatus): void {
    publishState({ unlockStatuses: { ...session.unlockStatuses, [name]: status } });
  }

  function isAnyLockOn(): boolean {
    const { isAppLockOn, isJournalLockOn } = settings.getState();
    return isAppLockOn || isJournalLockOn;
  }

  /** Without a device passcode nothing could ever unlock the user's data. */
  async function turnLocksOff(): Promise<void> {
    publishState({ isAuthenticationAvailable: false });
    if (isAnyLockOn()) {
      publishState({ hasLockOffNotice: true });
      // After a failed write the locks stay on, and the next authentication repeats this.
      await settings.update({ isAppLockOn: false, isJournalLockOn: false }).catch(() => undefined);
    }
  }

  async function showPrompt(reason: string): Promise<AuthenticationResult> {
    const result = await authenticator.authenticate(reason).catch(() => 'failed' as const);
    if (result === 'unavailable') {
      await turnLocksOff();
    }
    // Android's passcode prompt is another activity, and the time spent in it is not absence.
    if (result === 'success' && backgroundStartTime !== null) {
      backgroundStartTime = clock.getMonotonicTime();
    }
    return result;
  }

  /** The system shows one prompt at a time, so concurrent callers share its result. */
  function authenticate(reason: string): Promise<AuthenticationResult> {
    openPrompt ??= showPrompt(reason).finally(() => {
      openPrompt = null;
    });
    return openPrompt;
  }

  async function confirmIdentity(reason: string): Promise<boolean> {
    if (!isAnyLockOn()) {
      return true;
    }
    const result = await authenticate(reason);
    return result === 'success' || result === 'unavailable';
  }

  async function openLock(name: LockName): Promise<boolean> {
    const { isAppLocked, isJournalLocked } = store.getState();
    if (!(name === 'app' ? isAppLocked : isJournalLocked)) {
      return true;
    }
    setUnlockStatus(name, 'prompting');
    const isConfirmed = await confirmIdentity(i18n.t(`locks:${name}.promptReason`));
    setUnlockStatus(name, isConfirmed ? 'unlocked' : 'failed');
    return isConfirmed;
  }

  async function updateSettings(change: Partial<LockSettings>): Promise<boolean> {
    if ((await authenticate(i18n.t('locks:settings.promptReason'))) !== 'success') {
      return false;
    }
    // Before the write, so that a lock that is being turned on does not engage.
    setUnlockStatus('app', 'unlocked');
    if (change.isJournalLockOn === true) {
      setUnlockStatus('journal', 'unlocked');
    }
    await settings.update(change);
    return true;
  }

  async function refreshAvailability(): Promise<void> {
    const isAvailable = await authenticator.isAvailable().catch(() => true);
    publishState({ isAuthenticationAvailable: isAvailable });
    if (!isAvailable && lifecycle.getState() === 'active') {
      // The probe alone never turns a lock off; the authentication must report the same.
      await confirmIdentity(i18n.t('locks:app.promptReason'));
    }
  }

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'background') {
      backgroundStartTime ??= clock.getMonotonicTime();
      // A return from the prompt itself must not open another one.
      shouldPromptWhenActive ||= openPrompt === null;
      publishState({ isInBackground: true });
    }
    if (state === 'active') {
      const isGracePeriodOver =
        backgroundStartTime !== null &&
        clock.getMonotonicTime() - backgroundStartTime > LOCK_GRACE_PERIOD_MS;
      backgroundStartTime = null;
      // One update, so that no frame shows the content between the cover and the lock screen.
      publishState({
        isInBackground: false,
        unlockStatuses: (isGracePeriodOver ? INITIAL_LOCK_SESSION : session).unlockStatuses,
      });
      if (shouldPromptWhenActive) {
        shouldPromptWhenActive = false;
        void openLock('app').then(refreshAvailability);
      }
    }
  }

  function start(): Unsubscribe {
    const updatePrivacyCover = (): void => privacyCover.setEnabled(isAnyLockOn());
    const unsubscribe = combineSubscriptions([
      settings.subscribe(updatePrivacyCover),
      lifecycle.subscribe(handleLifecycleChange),
    ]);
    updatePrivacyCover();
    handleLifecycleChange(lifecycle.getState());
    return unsubscribe;
  }

  return {
    store,
    unlockApp: () => openLock('app'),
    unlockJournal: () => openLock('journal'),
    lockJournal: () => setUnlockStatus('journal', 'locked'),
    confirmIdentity,
    updateSettings,
    refreshAvailability,
    dismissLockOffNotice: () => publishState({ hasLockOffNotice: false }),
    start,
  };
}
