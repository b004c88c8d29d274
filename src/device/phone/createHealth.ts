import { VALENCE_LABELS, type Health } from '../Health';
import type { Spec as NativeHealth } from './specs/NativeHealthIOS';

const UNSUPPORTED_HEALTH: Health = {
  isSupported: () => Promise.resolve(false),
  requestAccess: () => Promise.resolve(),
  getLatestStateOfMind: () => Promise.resolve(null),
};

/** `nativeHealth` is null on Android, where Health Connect has no mood record. */
export function createHealth(nativeHealth: NativeHealth | null): Health {
  if (nativeHealth === null) {
    return UNSUPPORTED_HEALTH;
  }
  return {
    isSupported: () => nativeHealth.isSupported(),
    requestAccess: () => nativeHealth.requestAccess(),
    async getLatestStateOfMind() {
      const sample = await nativeHealth.getLatestStateOfMind();
      if (!sample) {
        return null;
      }
      const label = VALENCE_LABELS[sample.valenceClassification - 1];
      if (label === undefined) {
        throw new RangeError('valenceClassification must be an integer from 1 to 7');
      }
      const kind = sample.isDailyMood ? 'daily' : 'momentary';
      return { valence: sample.valence, label, kind, at: sample.at };
    },
  };
}
