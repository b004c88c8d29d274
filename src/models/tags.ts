import { sortBy, uniqBy } from 'lodash-es';
import type { Mood } from './mood';

/** A tag is a feeling or an influence. It is stored as its text, and compared ignoring case. */
export type TagKind = 'feelings' | 'influences';

export function getTagKey(tag: string): string {
  return tag.trim().normalize('NFC').toLowerCase();
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  return tags.some((candidate) => getTagKey(candidate) === getTagKey(tag));
}

/** Keeps the first spelling of each tag. */
export function removeDuplicateTags(tags: readonly string[]): string[] {
  return uniqBy(tags, getTagKey);
}

export function toggleTag(tags: readonly string[], tag: string): string[] {
  return hasTag(tags, tag)
    ? tags.filter((candidate) => getTagKey(candidate) !== getTagKey(tag))
    : [...tags, tag];
}

/** One spelling of a tag, with the check-ins that name it. */
export interface TagUsage {
  tag: string;
  checkInCount: number;
  moodSum: number;
}

/** Merges the spellings of each tag under the most frequent one, and lists the most used first. */
export function mergeTagUsages(usages: readonly TagUsage[]): TagUsage[] {
  const usageByKey = new Map<string, TagUsage>();
  for (const usage of sortByFrequency(usages)) {
    const merged = usageByKey.get(getTagKey(usage.tag));
    usageByKey.set(getTagKey(usage.tag), {
      tag: merged?.tag ?? usage.tag,
      checkInCount: usage.checkInCount + (merged?.checkInCount ?? 0),
      moodSum: usage.moodSum + (merged?.moodSum ?? 0),
    });
  }
  return sortByFrequency([...usageByKey.values()]);
}

function sortByFrequency(usages: readonly TagUsage[]): TagUsage[] {
  return sortBy(usages, [(usage) => -usage.checkInCount, 'tag']);
}

/**
 * Orders feelings to suit `mood`: first those that the user has named at about that mood, the most
 * used first, and then the rest by the distance of their typical mood.
 */
export function rankFeelings(
  mood: Mood,
  presetsByMood: Readonly<Record<Mood, readonly string[]>>,
  usages: readonly TagUsage[],
): string[] {
  const used = usages.map(({ tag, checkInCount, moodSum }) => ({
    tag,
    distance: Math.abs(Math.round(moodSum / checkInCount) - mood),
  }));
  const presets = Object.entries(presetsByMood).flatMap(([presetMood, tags]) =>
    tags.map((tag) => ({ tag, distance: Math.abs(Number(presetMood) - mood) })),
  );
  return removeDuplicateTags(sortBy([...used, ...presets], 'distance').map(({ tag }) => tag));
}
