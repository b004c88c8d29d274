import { z } from 'zod';
import { MOODS } from './mood';
import {
  calendarDateSchema,
  instantSchema,
  syncedRecordSchema,
  utcOffsetSchema,
  type Content,
} from './record';

export const MAX_CHECK_IN_NOTE_LENGTH = 1000;

/** A tag is a feeling or an influence. The count applies to each of the two lists. */
export const MAX_TAG_COUNT = 50;
export const MAX_TAG_LENGTH = 40;

export const tagSchema = z.string().trim().min(1).max(MAX_TAG_LENGTH);

export const checkInSchema = syncedRecordSchema.extend({
  mood: z.literal(MOODS),
  feelings: z.array(tagSchema).max(MAX_TAG_COUNT),
  influences: z.array(tagSchema).max(MAX_TAG_COUNT),
  note: z.string().max(MAX_CHECK_IN_NOTE_LENGTH),
  origin: z.enum(['manual', 'widget']),
  at: instantSchema,
  utcOffset: utcOffsetSchema,
  localDate: calendarDateSchema,
});

export type CheckIn = z.infer<typeof checkInSchema>;

/** The fields that the user edits. */
export const checkInFieldsSchema = checkInSchema.pick({
  mood: true,
  feelings: true,
  influences: true,
  note: true,
  at: true,
  utcOffset: true,
});

export type CheckInFields = z.infer<typeof checkInFieldsSchema>;

export const EMPTY_CHECK_IN: Content<CheckIn> = {
  mood: 3,
  feelings: [],
  influences: [],
  note: '',
  origin: 'manual',
  at: 0,
  utcOffset: 0,
  localDate: '',
};
