import { z } from 'zod';
import { calendarDateSchema } from './record';

export const MAX_RECURRENCE_INTERVAL = 999;

export const recurrenceSchema = z.object({
  /** `afterCompletion` counts `interval` days from the completion. */
  frequency: z.enum(['daily', 'weekly', 'monthly', 'yearly', 'afterCompletion']),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
  /** The days of a weekly rule; empty for other frequencies. */
  weekdays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])).max(7),
  /** Occurrences count from this date, so that a short month does not move later ones. */
  anchorDate: calendarDateSchema,
});

export type Recurrence = z.infer<typeof recurrenceSchema>;
