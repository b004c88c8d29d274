import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../models/record';
import type { CalendarDate } from '../models/time';
import type { PersistedStoreDefinition } from './createPersistedStores';

const declinedOffersSchema = z.object({
  date: calendarDateSchema.nullable(),
  taskIds: z.array(idSchema),
});

/** The tasks that the user chose not to add to the plan of `date`. */
export type DeclinedOffers = z.infer<typeof declinedOffersSchema>;

export const declinedOffersDefinition: PersistedStoreDefinition<DeclinedOffers> = {
  key: 'declinedOffers',
  schema: declinedOffersSchema,
  initialState: { date: null, taskIds: [] },
};

export function getDeclinedTaskIds(declined: DeclinedOffers, date: CalendarDate): string[] {
  return declined.date === date ? declined.taskIds : [];
}
