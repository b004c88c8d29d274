import { groupBy, sortBy } from 'lodash-es';
import { z } from 'zod';
import { syncedRecordSchema, type Content } from './record';

export const MAX_CATEGORY_NAME_LENGTH = 40;

export const categorySchema = syncedRecordSchema.extend({
  name: z.string().trim().min(1).max(MAX_CATEGORY_NAME_LENGTH),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  sortOrder: z.int(),
});

export type Category = z.infer<typeof categorySchema>;

export const categoryFieldsSchema = categorySchema.pick({ name: true, color: true });

export type CategoryFields = z.infer<typeof categoryFieldsSchema>;

export const EMPTY_CATEGORY: Content<Category> = { name: '', color: '', sortOrder: 0 };

/** Categories with the same key count as one. */
export function getCategoryKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** A category stores its hex value, so each one suits both themes. Names key `common:colors`. */
export const CATEGORY_COLORS = [
  { name: 'blue', hex: '#4C7FC0' },
  { name: 'green', hex: '#2F9E6B' },
  { name: 'gold', hex: '#E0A32E' },
  { name: 'purple', hex: '#9A68C8' },
  { name: 'coral', hex: '#EE7B64' },
  { name: 'teal', hex: '#2A9DA5' },
  { name: 'pink', hex: '#D9669F' },
  { name: 'red', hex: '#C8465A' },
  { name: 'olive', hex: '#8A9A3B' },
  { name: 'grey', hex: '#8A837B' },
] as const;

/** Returns the palette's first colour among those that `categories` use least. */
export function getNextCategoryColor(categories: readonly Pick<Category, 'color'>[]): string {
  const [color] = sortBy(
    CATEGORY_COLORS.map(({ hex }) => hex),
    (candidate) => categories.filter((category) => category.color === candidate).length,
  );
  return color ?? CATEGORY_COLORS[0].hex;
}

/** The categories that share a name, which sync can produce. `id` is the first of `memberIds`. */
export interface CategoryGroup extends Pick<Category, 'id' | 'name' | 'color'> {
  memberIds: string[];
}

export function groupCategories(categories: readonly Category[]): CategoryGroup[] {
  const sorted = sortBy(categories, ['sortOrder', 'id']);
  // The prefix keeps numeric names in insertion order among the object's keys.
  const groups = groupBy(sorted, (category) => `name:${getCategoryKey(category.name)}`);
  return Object.values(groups).flatMap((members) =>
    members.slice(0, 1).map(({ id, name, color }) => ({
      id,
      name,
      color,
      memberIds: members.map((member) => member.id),
    })),
  );
}

export function findCategoryById(
  groups: readonly CategoryGroup[],
  categoryId: string | null,
): CategoryGroup | undefined {
  return categoryId === null
    ? undefined
    : groups.find((group) => group.memberIds.includes(categoryId));
}

export function findCategoryByName(
  groups: readonly CategoryGroup[],
  name: string,
): CategoryGroup | undefined {
  const key = getCategoryKey(name);
  return groups.find((group) => getCategoryKey(group.name) === key);
}
