import packageManifest from '../../package.json';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';
import { BrowserTimePicker } from '../panel/BrowserTimePicker';
import { createBrowserFileDialogs } from '../panel/createBrowserFileDialogs';
import { createBrowserStorage } from '../panel/createBrowserStorage';
import { createOpfsSqlDriver } from '../sqlite/createOpfsSqlDriver';

function parseStartTime(isoDateTime: string | null): number | undefined {
  if (isoDateTime === null) {
    return undefined;
  }
  const startTime = Date.parse(isoDateTime);
  if (Number.isNaN(startTime)) {
    throw new RangeError(`startTime is "${isoDateTime}"; expected an ISO 8601 date and time`);
  }
  return startTime;
}

/** Reads the query parameters `device`, `startTime`, `timeZone` and `initialUrl`. */
export function createPreviewDevice(query: URLSearchParams): FakeDevice {
  const storageName = `evenlark.${encodeURIComponent(query.get('device') ?? 'a')}`;
  return createFakeDevice({
    sqlDriver: createOpfsSqlDriver(storageName),
    storage: createBrowserStorage(`${storageName}.`),
    startTime: parseStartTime(query.get('startTime')),
    timeZone: query.get('timeZone') ?? undefined,
    initialUrl: query.get('initialUrl'),
    configuration: { appVersion: packageManifest.version, syncServerUrl: `${location.origin}/api` },
    TimePicker: BrowserTimePicker,
    fileDialogs: createBrowserFileDialogs(),
  });
}
