import { z } from 'zod';
import { syncedRecordSchema, type Content } from './record';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export const categorySchema = syncedRecordSchema.extend({
  name: z.string().trim().min(1).max(MAX_CATEGORY_NAME_LENGTH),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  sortOrder: z.int(),
});

export type Category = z.infer<typeof categorySchema>;

export const EMPTY_CATEGORY: Content<Category> = { name: '', color: '', sortOrder: 0 };

/** Categories with the same key count as one. */
export function getCategoryKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
