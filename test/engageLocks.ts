import type { FakeDevice } from '../dev/fakes/createFakeDevice';
import type { Services } from '../src/createServices';
import { MINUTE_MS } from '../src/models/time';

/** Sends the app to the background for `durationMs`, and brings it back. */
export function leaveApp(device: FakeDevice, durationMs: number = 2 * MINUTE_MS): void {
  device.lifecycle.enterBackground();
  device.clock.advance(durationMs);
  device.lifecycle.enterForeground();
}

/** Turns the journal lock on and locks the journal, without moving the clock. */
export async function engageJournalLock({ locks }: Pick<Services, 'locks'>): Promise<void> {
  await locks.updateSettings({ isJournalLockOn: true });
  locks.lockJournal();
}
