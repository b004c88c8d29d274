import { START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { waitUntil } from '../../../test/waitUntil';
import { DAY_MS } from '../../models/time';

function isPlusActive(app) {
  return app.plus.store.getState().isPlusActive;
}

async function createSubscribedApp() {
  const app = await createTestApp();
  await app.plus.purchase();
  return app;
}

async function createOfflineSubscribedApp() {
  const app = await createSubscribedApp();
  app.device.billing.setMode('offline');
  return app;
}

describe('purchase', () => {
  it('activates Plus', async () => {
    const app = await createTestApp();

    expect(await app.plus.purchase()).toBe('purchased');
    expect(isPlusActive(app)).toBe(true);
  });

  it.each(['cancelled', 'pending', 'failed'])('changes nothing when it is %s', async (outcome) => {
    const app = await createTestApp();
    app.device.billing.setPurchaseOutcome(outcome);

    expect(await app.plus.purchase()).toBe(outcome);
    expect(isPlusActive(app)).toBe(false);
  });

  it('fails when the store is offline', async () => {
    const app = await createTestApp();
    app.device.billing.setMode('offline');

    expect(await app.plus.purchase()).toBe('failed');
  });

  it('activates Plus when a pending purchase is approved', async () => {
    const app = await createTestApp();
    app.device.billing.setPurchaseOutcome('pending');
    await app.plus.purchase();

    app.device.billing.approvePendingPurchase();

    await waitUntil(() => expect(isPlusActive(app)).toBe(true));
  });

  it('activates Plus although the cache cannot be written', async () => {
    const app = await createTestApp();
    app.device.keyValueStore.setMode('failing');

    await app.plus.purchase();

    expect(isPlusActive(app)).toBe(true);
  });
});

describe('restore', () => {
  it('finds an existing subscription', async () => {
    const app = await createTestApp();
    app.device.billing.setExpiresAt(START_TIME + DAY_MS);

    expect(await app.plus.restore()).toBe('restored');
    expect(isPlusActive(app)).toBe(true);
  });

  it('reports that there is nothing to restore', async () => {
    const app = await createTestApp();

    expect(await app.plus.restore()).toBe('nothingToRestore');
  });

  it('keeps the entitlement when it fails', async () => {
    const app = await createOfflineSubscribedApp();

    expect(await app.plus.restore()).toBe('failed');
    expect(isPlusActive(app)).toBe(true);
  });
});

describe('verification', () => {
  it('notices an expiry on foreground', async () => {
    const app = await createSubscribedApp();
    app.device.lifecycle.enterBackground();
    app.device.billing.setExpiresAt(START_TIME - 1);

    app.device.lifecycle.enterForeground();

    await waitUntil(() => expect(isPlusActive(app)).toBe(false));
  });

  it('notices that the paid period ends while the app is open', async () => {
    const app = await createSubscribedApp();

    app.device.clock.advance(31 * DAY_MS);

    await waitUntil(() => expect(isPlusActive(app)).toBe(false));
  });
});

describe('without the store', () => {
  it('trusts the cached entitlement for exactly 7 days, across a restart', async () => {
    const app = await createOfflineSubscribedApp();
    app.device.clock.advance(7 * DAY_MS);

    expect(isPlusActive(await app.restart())).toBe(true);
  });

  it('stops trusting it 1 ms after 7 days', async () => {
    const app = await createOfflineSubscribedApp();
    app.device.clock.advance(7 * DAY_MS + 1);

    expect(isPlusActive(await app.restart())).toBe(false);
  });

  it('does not extend the trust when the clock is set back', async () => {
    const app = await createOfflineSubscribedApp();
    app.device.clock.advance(6 * DAY_MS);
    app.device.clock.setTime(START_TIME);
    app.device.clock.advance(2 * DAY_MS);

    expect(isPlusActive(await app.restart())).toBe(false);
  });

  it('does not revive ended trust after a reboot with the clock set back', async () => {
    const app = await createOfflineSubscribedApp();
    app.device.clock.advance(8 * DAY_MS);
    await app.plus.verify();
    app.device.clock.reboot();
    app.device.clock.setTime(START_TIME);

    expect(isPlusActive(await app.restart())).toBe(false);
  });

  it('regains access when the store answers again', async () => {
    const app = await createOfflineSubscribedApp();
    app.device.clock.advance(8 * DAY_MS);
    await app.plus.verify();
    app.device.billing.setMode('online');

    await app.plus.verify();

    expect(isPlusActive(app)).toBe(true);
  });
});
