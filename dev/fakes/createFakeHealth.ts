import type { Health, HealthMoodReading } from '../../src/device/Health';
import type { FakeContext } from './FakeContext';
import { createStoredState } from './fakeState';
import { createResponder, type ResponseModeControls } from './responseMode';

export const HEALTH_ACCESS_VALUES = ['granted', 'denied', 'unsupported'] as const;

export type HealthAccess = (typeof HEALTH_ACCESS_VALUES)[number];

export interface FakeHealth extends Health, ResponseModeControls {
  getAccess(): HealthAccess;
  setAccess(access: HealthAccess): void;
  getReading(): HealthMoodReading | null;
  setReading(reading: HealthMoodReading | null): void;
  getAccessRequestCount(): number;
}

interface HealthState {
  access: HealthAccess;
  reading: HealthMoodReading | null;
  accessRequestCount: number;
}

export function createFakeHealth(context: FakeContext): FakeHealth {
  const { controls, respond } = createResponder(context, 'health');
  const state = createStoredState<HealthState>(context, 'health', {
    access: 'granted',
    reading: null,
    accessRequestCount: 0,
  });
  return {
    ...controls,
    isSupported: async () => state.get().access !== 'unsupported',
    requestAccess: () =>
      respond(() => state.update({ accessRequestCount: state.get().accessRequestCount + 1 })),
    getLatestStateOfMind: () =>
      respond(() => (state.get().access === 'granted' ? state.get().reading : null)),
    getAccess: () => state.get().access,
    setAccess: (access) => state.update({ access }),
    getReading: () => state.get().reading,
    setReading: (reading) => state.update({ reading }),
    getAccessRequestCount: () => state.get().accessRequestCount,
  };
}
