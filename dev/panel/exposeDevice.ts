import type { Services } from '../../src/createServices';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { loadSampleData, type LoadOptions } from '../sampleData/loadSampleData';

declare global {
  interface Window {
    /** Set by the preview, for browser tests and the console. */
    evenlark: {
      device: FakeDevice;
      services: Services;
      loadSampleData(options: LoadOptions): Promise<void>;
    };
  }
}

export function exposeDevice(device: FakeDevice, services: Services): void {
  window.evenlark = {
    device,
    services,
    loadSampleData: (options) => loadSampleData(services, options),
  };
}
