import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock, leaveApp } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import { HOUR_MS, SECOND_MS } from '../../models/time';
import { LOCK_GRACE_PERIOD_MS } from './createLockService';

/** Returns an unlocked app whose next prompts stay open until the test resolves them. */
async function createAppWithLocks(settings: object = { isAppLockOn: true }) {
  const app = await createTestApp();
  await app.locks.updateSettings(settings);
  app.device.authenticator.setMode('hold');
  return app;
}

type App = Awaited<ReturnType<typeof createAppWithLocks>>;

async function resolvePrompt(app: App, result: 'success' | 'cancelled' | 'failed') {
  app.device.authenticator.resolvePrompt(result);
  await waitUntil(() =>
    expect(Object.values(app.locks.store.getState().unlockStatuses)).not.toContain('prompting'),
  );
}

describe('the app lock', () => {
  it('starts locked and prompts at launch', async () => {
    const app = await (await createAppWithLocks()).restart();

    expect(app.locks.store.getState().isAppLocked).toBe(true);
    expect(app.device.authenticator.getOpenPromptReason()).toBe('Unlock Evenlark');
  });

  it.each([
    [LOCK_GRACE_PERIOD_MS, false],
    [LOCK_GRACE_PERIOD_MS + 1, true],
  ])('after %i ms in the background, isAppLocked is %s', async (durationMs, isAppLocked) => {
    const app = await createAppWithLocks();

    leaveApp(app.device, durationMs);

    expect(app.locks.store.getState().isAppLocked).toBe(isAppLocked);
  });

  it('gives no grace period after a cancelled prompt', async () => {
    const app = await createAppWithLocks();
    leaveApp(app.device);
    await resolvePrompt(app, 'cancelled');

    leaveApp(app.device, 5 * SECOND_MS);

    expect(app.locks.store.getState().isAppLocked).toBe(true);
  });

  it('locks although the clock was set back in the background', async () => {
    const { device, locks } = await createAppWithLocks();

    device.lifecycle.enterBackground();
    device.clock.advance(61 * SECOND_MS);
    device.clock.setTime(device.clock.getTime() - HOUR_MS);
    device.lifecycle.enterForeground();

    expect(locks.store.getState().isAppLocked).toBe(true);
  });

  it('publishes no uncovered state between the background and the lock', async () => {
    const { device, locks } = await createAppWithLocks();
    device.lifecycle.enterBackground();
    const coveredStates: boolean[] = [];
    locks.store.subscribe((state) => coveredStates.push(state.isInBackground || state.isAppLocked));

    device.clock.advance(HOUR_MS);
    device.lifecycle.enterForeground();

    expect(new Set(coveredStates)).toEqual(new Set([true]));
  });

  it('does not prompt again when the prompt made the app inactive', async () => {
    const app = await (await createAppWithLocks()).restart();

    await resolvePrompt(app, 'failed');

    expect(app.device.lifecycle.getState()).toBe('active');
    expect(app.device.authenticator.getPromptCount()).toBe(1);
    expect(app.locks.store.getState().unlockStatuses.app).toBe('failed');
  });

  it.each([
    ['cancelled', true],
    ['success', false],
  ] as const)(
    'does not prompt again after a long %s prompt that sent the app to the background',
    async (result, isAppLocked) => {
      const app = await (await createAppWithLocks()).restart();
      app.device.lifecycle.enterBackground();
      app.device.clock.advance(2 * LOCK_GRACE_PERIOD_MS);

      await resolvePrompt(app, result);
      app.device.lifecycle.enterForeground();

      expect(app.device.authenticator.getPromptCount()).toBe(1);
      expect(app.locks.store.getState().isAppLocked).toBe(isAppLocked);
    },
  );

  it('opens after a failed attempt and a successful retry', async () => {
    const app = await (await createAppWithLocks()).restart();
    await resolvePrompt(app, 'failed');
    app.device.authenticator.setMode('success');

    await app.locks.unlockApp();

    expect(app.locks.store.getState().isAppLocked).toBe(false);
  });

  it('stays locked when the authenticator throws', async () => {
    const app = await createAppWithLocks();
    app.device.authenticator.authenticate = () => Promise.reject(new Error('No activity'));

    leaveApp(app.device);

    expect(await app.locks.unlockApp()).toBe(false);
  });

  it('opens and turns the locks off when the device has no passcode', async () => {
    const app = await createAppWithLocks({ isAppLockOn: true, isJournalLockOn: true });
    app.device.authenticator.setMode('unavailable');

    leaveApp(app.device);

    await waitUntil(() =>
      expect(app.locks.store.getState()).toMatchObject({
        isAppLocked: false,
        isAppLockOn: false,
        isJournalLockOn: false,
        hasLockOffNotice: true,
        isAuthenticationAvailable: false,
      }),
    );
  });

  it('locks everything when the stored settings are unreadable', async () => {
    const firstApp = await createAppWithLocks({});
    await firstApp.device.keyValueStore.setItem('locks', '{');

    const app = await firstApp.restart();

    expect(app.locks.store.getState()).toMatchObject({ isAppLocked: true, isJournalLocked: true });
  });
});

describe('the journal lock', () => {
  it('engages after the grace period without a prompt', async () => {
    const app = await createAppWithLocks({ isJournalLockOn: true });

    leaveApp(app.device);

    expect(app.locks.store.getState()).toMatchObject({ isAppLocked: false, isJournalLocked: true });
    expect(app.device.authenticator.getOpenPromptReason()).toBeNull();
  });

  it('stays engaged when the app is unlocked', async () => {
    const app = await createAppWithLocks({ isAppLockOn: true, isJournalLockOn: true });
    leaveApp(app.device);

    await resolvePrompt(app, 'success');

    expect(app.locks.store.getState()).toMatchObject({ isAppLocked: false, isJournalLocked: true });
  });

  it('shows one prompt for concurrent requests', async () => {
    const app = await createTestApp();
    await engageJournalLock(app);
    const promptCount = app.device.authenticator.getPromptCount();

    const results = await Promise.all([app.locks.unlockJournal(), app.locks.unlockJournal()]);

    expect(results).toEqual([true, true]);
    expect(app.device.authenticator.getPromptCount()).toBe(promptCount + 1);
  });
});

describe('the lock settings', () => {
  it('do not change when the prompt is cancelled', async () => {
    const { device, locks } = await createAppWithLocks();
    device.authenticator.setMode('cancelled');

    expect(await locks.updateSettings({ isAppLockOn: false })).toBe(false);
    expect(locks.store.getState().isAppLockOn).toBe(true);
  });

  it('cannot turn a lock on without a device passcode', async () => {
    const { device, locks } = await createTestApp();
    device.authenticator.setMode('unavailable');

    await locks.updateSettings({ isAppLockOn: true });

    expect(locks.store.getState()).toMatchObject({ isAppLockOn: false, hasLockOffNotice: false });
  });

  it('enable the privacy cover only while a lock is on', async () => {
    const { device, locks } = await createTestApp();

    await locks.updateSettings({ isJournalLockOn: true });
    expect(device.privacyCover.isEnabled()).toBe(true);

    await locks.updateSettings({ isJournalLockOn: false });
    expect(device.privacyCover.isEnabled()).toBe(false);
  });

  it('confirm the identity without a prompt when no lock is on', async () => {
    const { device, locks } = await createTestApp();

    expect(await locks.confirmIdentity('Delete all data')).toBe(true);
    expect(device.authenticator.getPromptCount()).toBe(0);
  });
});
