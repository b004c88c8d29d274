export const MOODS = [1, 2, 3, 4, 5] as const;

/** 1 is Awful and 5 is Great. */
export type Mood = (typeof MOODS)[number];

/** Returns the step of the scale that is nearest to `averageMood`. */
export function roundToMood(averageMood: number): Mood {
  return Math.min(5, Math.max(1, Math.round(averageMood))) as Mood;
}
