import { START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { leaveApp } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import type { HealthMoodReading } from '../../device/Health';

const READING: HealthMoodReading = {
  valence: 0.6,
  label: 'pleasant',
  kind: 'daily',
  at: START_TIME,
};

async function createConnectedApp() {
  const app = await createTestApp();
  app.device.health.setReading(READING);
  await app.health.connect();
  await waitUntil(() => expect(app.health.store.getState().reading).toEqual(READING));
  return app;
}

it('reads nothing before the user connects', async () => {
  const { health, device } = await createTestApp();
  device.health.setReading(READING);

  await health.refreshReading();

  expect(health.store.getState()).toEqual({ status: 'disconnected', reading: null });
  expect(device.health.getAccessRequestCount()).toBe(0);
});

it('stores the connection but never the reading', async () => {
  const { device } = await createConnectedApp();

  expect(device.keyValueStore.getAllItems()).toMatchObject({ health: '{"isConnected":true}' });
  expect(JSON.stringify(device.keyValueStore.getAllItems())).not.toContain('pleasant');
});

it('reads again after a restart', async () => {
  const { health } = await (await createConnectedApp()).restart();

  await waitUntil(() => expect(health.store.getState().reading).toEqual(READING));
});

it('drops the reading on foreground once access is revoked', async () => {
  const { health, device } = await createConnectedApp();
  device.health.setAccess('denied');

  leaveApp(device);

  await waitUntil(() =>
    expect(health.store.getState()).toEqual({ status: 'loaded', reading: null }),
  );
});

it('reports a failed read', async () => {
  const { health, device } = await createConnectedApp();
  device.health.setMode('failing');

  await health.refreshReading();

  expect(health.store.getState()).toEqual({ status: 'failed', reading: null });
});

it('ignores a read that finishes after the user disconnects', async () => {
  const { health, device } = await createConnectedApp();
  jest.spyOn(device.health, 'getLatestStateOfMind').mockImplementation(async () => {
    await health.disconnect();
    return READING;
  });
  const readings: unknown[] = [];
  health.store.subscribe(({ reading }) => readings.push(reading));

  await health.refreshReading();

  expect(readings).not.toContainEqual(READING);
  expect(health.store.getState().status).toBe('disconnected');
});

it('forgets the reading when the settings are reset', async () => {
  const { health, persistedStores } = await createConnectedApp();

  await persistedStores.resetAll();

  expect(health.store.getState()).toEqual({ status: 'disconnected', reading: null });
});

it('reports a phone without State of Mind', async () => {
  const { health, device } = await createTestApp();
  device.health.setAccess('unsupported');

  await health.refreshReading();

  expect(health.store.getState().status).toBe('unsupported');
});
