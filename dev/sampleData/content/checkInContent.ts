import type { Mood } from '../../../src/models/mood';

/** The mood of each day from two days ago backwards. Null is a day without a check-in. */
export const RECENT_MOODS: (Mood | null)[] = [
  5,
  3,
  null,
  2,
  3,
  5,
  4,
  4,
  3,
  4,
  5,
  4,
  4,
  3,
  3,
  4,
  4,
  5,
  4,
  3,
  2,
  1,
  3,
  4,
  4,
  3,
  2,
  3,
];

export const FEELINGS_BY_MOOD: Record<Mood, string[]> = {
  1: ['Overwhelmed', 'Sad', 'Anxious'],
  2: ['Stressed', 'Tired', 'Anxious', 'Frustrated'],
  3: ['Tired', 'Calm', 'Content', 'Restless'],
  4: ['Calm', 'Content', 'Hopeful', 'Focused', 'Grateful'],
  5: ['Happy', 'Proud', 'Grateful', 'Excited'],
};

export const NOTES_BY_MOOD: Record<Mood, string[]> = {
  1: ['Barely slept, and everything felt like too much.', 'A hard one. Early night.'],
  2: ['Meetings back to back, no lunch.', 'The bill was bigger than I thought.'],
  3: ['An ordinary day, and that is fine.', 'Slow start, better after a walk.'],
  4: ['Two quiet hours of proper work.', 'Good coffee at the café on the corner.'],
  5: ['Laughed until it hurt at dinner.', 'Sun out, long walk, nowhere to be.'],
};

/** The probability that a check-in of each mood names the influence. */
export const INFLUENCE_PROBABILITIES: Record<string, Record<Mood, number>> = {
  Sleep: { 1: 0.5, 2: 0.25, 3: 0.2, 4: 0.3, 5: 0.3 },
  Exercise: { 1: 0, 2: 0.05, 3: 0.12, 4: 0.4, 5: 0.6 },
  Work: { 1: 0.7, 2: 0.6, 3: 0.45, 4: 0.25, 5: 0.1 },
  Family: { 1: 0.1, 2: 0.1, 3: 0.15, 4: 0.25, 5: 0.25 },
  Friends: { 1: 0, 2: 0.05, 3: 0.12, 4: 0.3, 5: 0.55 },
  Money: { 1: 0.5, 2: 0.45, 3: 0.3, 4: 0.12, 5: 0.05 },
  Health: { 1: 0.2, 2: 0.1, 3: 0.1, 4: 0.1, 5: 0.1 },
};
