import { Storage } from '@op-engineering/op-sqlite';
import { DevSettings } from 'react-native';
import type { DeviceAdapters } from '../../src/device/DeviceAdapters';
import { createPhoneAdapters } from '../../src/device/phone/createPhoneAdapters';
import { createWidgetStore } from '../../src/device/phone/createWidgetStore';
import nativeWidgets from '../../src/device/phone/specs/NativeWidgets';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { createFakeHealth } from '../fakes/createFakeHealth';
import { createFakePlanModel } from '../fakes/createFakePlanModel';
import { createFakeContext, type FakeStorage } from '../fakes/FakeContext';

/** The address of `npm run dev`. Android reaches it through `adb reverse tcp:8080 tcp:8080`. */
const LOCAL_SERVER_URL = 'http://127.0.0.1:8080';

/** Synchronous, and separate from the app's storage, so that "Delete all data" keeps it. */
function openFakeStorage(): FakeStorage {
  const storage = new Storage({ name: 'debug.db' });
  return {
    getItem: (key) => storage.getItemSync(key) ?? null,
    setItem: (key, value) => storage.setItemSync(key, value),
  };
}

/** Adds a dev menu item that switches `adapterName`, and returns whether the fake is selected. */
function registerFakeSwitch(storage: FakeStorage, adapterName: string): boolean {
  const key = `usesFake.${adapterName}`;
  const usesFake = storage.getItem(key) === 'true';
  DevSettings.addMenuItem(`Use ${usesFake ? 'real' : 'fake'} ${adapterName}`, () => {
    storage.setItem(key, String(!usesFake));
    DevSettings.reload();
  });
  return usesFake;
}

/** The real adapters, with the fakes that the dev menu selects and the local sync server. */
export function createDebugAdapters(): DeviceAdapters {
  const adapters = createPhoneAdapters();
  const storage = openFakeStorage();
  const context = createFakeContext({ storage });

  adapters.configuration = {
    ...adapters.configuration,
    syncServerUrl: adapters.configuration.syncServerUrl ?? LOCAL_SERVER_URL,
    allowsInsecureServer: true,
  };

  if (registerFakeSwitch(storage, 'billing')) {
    const billing = createFakeBilling(context, adapters.clock);
    DevSettings.addMenuItem('Expire Plus', billing.expireSubscription);
    adapters.billing = billing;
    adapters.widgetStore = createWidgetStore(nativeWidgets, billing);
  }
  if (registerFakeSwitch(storage, 'plan model')) {
    adapters.planModel = createFakePlanModel(context);
  }
  if (registerFakeSwitch(storage, 'health')) {
    const health = createFakeHealth(context);
    const at = adapters.clock.getTime();
    health.setReading({ valence: 0.5, label: 'pleasant', kind: 'momentary', at });
    adapters.health = health;
  }
  return adapters;
}
