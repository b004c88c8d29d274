import type { Instant } from '../models/time';

/** HealthKit's seven valence classes, from the lowest to the highest. */
export const VALENCE_LABELS = [
  'veryUnpleasant',
  'unpleasant',
  'slightlyUnpleasant',
  'neutral',
  'slightlyPleasant',
  'pleasant',
  'veryPleasant',
] as const;

export interface HealthMoodReading {
  /** From -1 to 1. */
  valence: number;
  label: (typeof VALENCE_LABELS)[number];
  kind: 'momentary' | 'daily';
  at: Instant;
}

export interface Health {
  isSupported(): Promise<boolean>;
  /** HealthKit does not disclose whether read access was granted. */
  requestAccess(): Promise<void>;
  /** Resolves with null when there is no reading or access is denied. */
  getLatestStateOfMind(): Promise<HealthMoodReading | null>;
}
