import { randomUUID } from 'node:crypto';
import type { FakeDeviceOptions } from '../../dev/fakes/createFakeDevice';
import type { SignInFlow } from '../../src/services/sync/createSignInFlow';
import type { SyncToggles } from '../../src/store/syncSettings';
import { createTestApp, type TestApp } from '../createTestApp';
import type { SyncServer } from '../server/startSyncServer';
import { startFaultProxy, type FaultProxy } from './startFaultProxy';

export const ALL_TOGGLES: SyncToggles = { tasks: true, checkins: true, plan: true, journal: true };

export interface SyncDevice extends TestApp {
  proxy: FaultProxy;
  restart(): Promise<SyncDevice>;
}

export interface DeviceOptions extends Partial<FakeDeviceOptions> {
  forwardsWebSockets?: boolean;
}

/** Devices that reach the real server, each through a proxy of its own. */
export interface SyncNetwork {
  server: SyncServer;
  /** The address of the account that the devices sign in to. */
  email: string;
  /** Returns a device that is signed out. */
  createDevice(options?: DeviceOptions): Promise<SyncDevice>;
  /** Returns a sign-in flow whose code is verified. */
  verifyEmail(device: SyncDevice, email?: string): Promise<SignInFlow>;
  /** Signs in, with the account's key if it has one, and leaves the toggles as they are. */
  signIn(device: SyncDevice): Promise<void>;
  /** Returns a device that is signed in and synced. Every toggle is on unless `toggles` is set. */
  addDevice(options?: DeviceOptions & { toggles?: Partial<SyncToggles> }): Promise<SyncDevice>;
  stop(): Promise<void>;
}

export async function getKeyText({ sync }: TestApp): Promise<string> {
  const key = await sync.revealRecoveryKey();
  if (key.status !== 'shown') {
    throw new Error(`the recovery key has status=${key.status}`);
  }
  return key.text;
}

export async function syncInOrder(...devices: TestApp[]): Promise<void> {
  for (const { sync } of devices) {
    await sync.syncNow();
  }
}

export function createSyncNetwork(server: SyncServer): SyncNetwork {
  const email = `${randomUUID()}@example.com`;
  const apps: TestApp[] = [];
  const proxies: FaultProxy[] = [];
  let keyText: string | undefined;

  function attachProxy(app: TestApp, proxy: FaultProxy): SyncDevice {
    apps.push(app);
    return { ...app, proxy, restart: async () => attachProxy(await app.restart(), proxy) };
  }

  async function createDevice(options: DeviceOptions = {}): Promise<SyncDevice> {
    const proxy = await startFaultProxy(server.url, options);
    proxies.push(proxy);
    const configuration = { syncServerUrl: proxy.url, ...options.configuration };
    const app = attachProxy(await createTestApp({ ...options, configuration }), proxy);
    await app.sync.syncNow();
    return app;
  }

  async function verifyEmail(device: SyncDevice, address: string = email): Promise<SignInFlow> {
    const flow = device.sync.createSignInFlow();
    await flow.requestCode({ email: address, serverUrl: device.proxy.url });
    await flow.verifyCode(await server.readSignInCode(address));
    return flow;
  }

  async function signIn(device: SyncDevice): Promise<void> {
    const flow = await verifyEmail(device);
    if (flow.store.getState().step === 'enterKey') {
      await flow.enterKey(keyText ?? '');
    }
    keyText ??= await getKeyText(device);
    await device.sync.confirmKeySaved();
  }

  return {
    server,
    email,
    createDevice,
    verifyEmail,
    signIn,
    async addDevice({ toggles = ALL_TOGGLES, ...options } = {}) {
      const device = await createDevice(options);
      await signIn(device);
      await device.sync.setToggles(toggles);
      await device.sync.syncNow();
      return device;
    },
    async stop() {
      apps.forEach((app) => app.startup.stop());
      await Promise.all(proxies.map((proxy) => proxy.stop()));
    },
  };
}
