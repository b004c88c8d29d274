import { getKeyText, syncInOrder } from '../../../test/sync/createSyncNetwork';
import { setUpSyncServer } from '../../../test/sync/setUpSyncServer';
import { waitUntil } from '../../../test/waitUntil';
import { createRecoveryKey } from '../../models/recoveryKey';
import { CODE_LIFETIME_MS } from '../../models/signIn';

const createNetwork = setUpSyncServer({ CODES_PER_ADDRESS_PER_HOUR: '5' });

const getStep = (flow) => flow.store.getState().step;
const getReason = (promise) => promise.catch((error) => error.reason);
const getAccount = (app) => app.sync.store.getState().account;

async function requestCode() {
  const network = createNetwork();
  const app = await network.createDevice();
  const flow = app.sync.createSignInFlow();
  const address = { email: network.email, serverUrl: app.proxy.url };
  await flow.requestCode(address);
  const code = await network.server.readSignInCode(network.email);
  return { app, flow, address, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

describe('the code', () => {
  it('can follow a wrong one', async () => {
    const { flow, code, wrongCode } = await requestCode();
    expect(await getReason(flow.verifyCode(wrongCode))).toBe('wrongCode');

    await flow.verifyCode(code);

    expect(getStep(flow)).toBe('saveKey');
  });

  it('is reported as exhausted at the fifth wrong attempt', async () => {
    const { flow, wrongCode } = await requestCode();
    const reasons = [];

    while (reasons.length < 5) {
      reasons.push(await getReason(flow.verifyCode(wrongCode)));
    }

    expect(reasons.slice(3)).toEqual(['wrongCode', 'tooManyAttempts']);
  });

  it('is reported as expired when it is rejected after ten minutes', async () => {
    const { app, flow, wrongCode } = await requestCode();

    app.device.clock.advance(CODE_LIFETIME_MS);

    expect(await getReason(flow.verifyCode(wrongCode))).toBe('expiredCode');
  });

  it('reports the delay when too many are requested', async () => {
    const { flow, address } = await requestCode();
    await Promise.all([1, 2, 3, 4].map(() => flow.requestCode(address)));

    const error = await flow.requestCode(address).catch((reason) => reason);

    expect(error.reason).toBe('rateLimited');
    expect(error.retryAfterMs).toBeGreaterThan(0);
  });

  it('is not requested over HTTP in a release build', async () => {
    const network = createNetwork();
    const app = await network.createDevice({ configuration: { allowsInsecureServer: false } });

    await expect(network.verifyEmail(app)).rejects.toThrow('insecureServer');
    expect(app.proxy.requests).toEqual([]);
  });
});

describe('the first device', () => {
  it('registers no key that the keychain failed to store', async () => {
    const { app, flow, code } = await requestCode();
    app.device.secretStore.setMode('failing');

    await expect(flow.verifyCode(code)).rejects.toThrow();

    expect(app.proxy.requests.map(({ path }) => path)).not.toContain('/account/key');
  });

  it('keeps its key when the response to the registration is lost', async () => {
    const { app, flow, code } = await requestCode();
    app.proxy.setInterceptor(async ({ path }, forward) => {
      const response = await forward();
      return path === '/account/key' ? null : response;
    });
    expect(await getReason(flow.verifyCode(code))).toBe('unreachable');

    app.proxy.setInterceptor(null);
    await flow.verifyCode(code);

    expect(getStep(flow)).toBe('saveKey');
  });

  it('remembers across a restart that the key is not confirmed as saved', async () => {
    const { app, flow, code } = await requestCode();
    await flow.verifyCode(code);

    const restarted = await app.restart();
    await restarted.sync.syncNow();

    expect(restarted.sync.settings.getState().unsavedKeyId).toBe(getAccount(restarted).keyId);
  });

  it('asks for the key of a device that registered one first', async () => {
    const network = createNetwork();
    const [slow, fast] = [await network.createDevice(), await network.createDevice()];
    slow.proxy.setInterceptor(async ({ path }, forward) => {
      if (path === '/account/key') {
        slow.proxy.setInterceptor(null);
        await network.signIn(fast);
      }
      return forward();
    });
    const flow = await network.verifyEmail(slow);
    expect(getStep(flow)).toBe('enterKey');
    expect(await getReason(flow.enterKey(createRecoveryKey().text))).toBe('otherAccountKey');

    await flow.enterKey(await getKeyText(fast));

    expect(await getKeyText(slow)).toBe(await getKeyText(fast));
  });
});

describe('another device', () => {
  async function reachKeyStep() {
    const network = createNetwork();
    const first = await network.addDevice();
    const app = await network.createDevice();
    const flow = await network.verifyEmail(app);
    return { network, first, app, flow, keyText: await getKeyText(first) };
  }

  it('accepts the key in any case and spacing, and leaves every toggle off', async () => {
    const { app, flow, keyText } = await reachKeyStep();

    await flow.enterKey(` ${keyText.toLowerCase().replaceAll('-', ' ')}\n`);

    expect(getStep(flow)).toBe('chooseTypes');
    expect(Object.values(app.sync.settings.getState().toggles)).not.toContain(true);
  });

  it('tells a typo from another account’s key, and stays signed out', async () => {
    const { app, flow, keyText } = await reachKeyStep();

    expect(await getReason(flow.enterKey(keyText.slice(1)))).toBe('mistypedKey');
    expect(await getReason(flow.enterKey(createRecoveryKey().text))).toBe('otherAccountKey');
    expect(getAccount(app)).toBeNull();
  });

  it('revokes its session when the user goes back', async () => {
    const { app, flow } = await reachKeyStep();

    flow.showStep('email');

    await waitUntil(() => expect(app.proxy.requests.at(-1).path).toBe('/auth/session'));
  });

  it('starts a new cloud copy from its own data after the key is lost', async () => {
    const { network, first, app, flow, keyText } = await reachKeyStep();
    const lostTask = await first.tasks.createTask({ title: 'Unreadable' });
    await first.sync.syncNow();
    const ownTask = await app.tasks.createTask({ title: 'On this phone' });

    await flow.eraseAccount();
    await network.verifyEmail(app);
    await app.sync.setToggles({ tasks: true });
    await app.sync.syncNow();

    expect(await getKeyText(app)).not.toBe(keyText);
    const databaseDump = await network.server.dumpDatabase();
    expect(databaseDump).toContain(ownTask.id);
    expect(databaseDump).not.toContain(lostTask.id);
  });
});

describe('a device that has synced before', () => {
  it('resumes with the code alone after signing out', async () => {
    const network = createNetwork();
    const app = await network.addDevice();
    await app.sync.signOut();
    expect(app.sync.store.getState().pauseReason).toBe('signedOut');

    const flow = await network.verifyEmail(app);

    expect(flow.store.getState().isFinished).toBe(true);
    expect(app.sync.store.getState().pauseReason).toBeNull();
  });

  it('asks before its data goes to another account, and then starts with sync off', async () => {
    const network = createNetwork();
    const app = await network.addDevice();
    await app.tasks.createTask({ title: 'Call bank' });
    await app.sync.signOut();

    const flow = await network.verifyEmail(app, `other.${network.email}`);
    expect(getStep(flow)).toBe('accountChange');
    expect(getAccount(app)).toMatchObject({ email: network.email, isSignedIn: false });
    await flow.confirmAccountChange();

    expect(Object.values(app.sync.settings.getState().toggles)).not.toContain(true);
  });

  it('keeps its data when it deletes the account, and sends it all to the next one', async () => {
    const network = createNetwork();
    const app = await network.addDevice();
    const task = await app.tasks.createTask({ title: 'Call bank' });
    await syncInOrder(app);

    await app.sync.deleteAccount();
    expect(await network.server.dumpDatabase()).not.toContain(task.id);
    expect(app.sync.store.getState()).toMatchObject({ account: null, pauseReason: null });
    expect(app.device.secretStore.getAllSecrets()).toEqual({});
    await (await network.verifyEmail(app)).confirmAccountChange();
    await app.sync.setToggles({ tasks: true });
    await app.sync.syncNow();

    expect(await network.server.dumpDatabase()).toContain(task.id);
  });
});
