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

export const EMPTY_CATEGORY: Content<Category> = { name: '', color: '', sortOrder: 0 };

/** Categories with the same key count as one. */
export function getCategoryKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export const CATEGORY_COLORS = {
  blue: '#4C7FC0',
  green: '#2F9E6B',
  yellow: '#E0A32E',
  purple: '#9A68C9',
  orange: '#DE7B3C',
  red: '#C8465A',
  teal: '#2A9DA8',
  pink: '#D9679F',
  brown: '#9A7353',
  grey: '#8A847C',
} as const;

/** Returns the palette's first colour among those that `categories` use least. */
export function getNextCategoryColor(categories: readonly Pick<Category, 'color'>[]): string {
  const [color] = sortBy(
    Object.values(CATEGORY_COLORS),
    (candidate) => categories.filter((category) => category.color === candidate).length,
  );
  return color ?? CATEGORY_COLORS.blue;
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
