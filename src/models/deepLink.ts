import { idSchema } from './record';

const URL_PREFIX = 'evenlark://';
const SCREEN_TARGETS = ['today', 'check-in', 'journal', 'plus'] as const;
const RECORD_TARGETS = ['task', 'entry'] as const;

export type DeepLink =
  | { target: (typeof SCREEN_TARGETS)[number] }
  | { target: (typeof RECORD_TARGETS)[number]; id: string };

export function formatDeepLink(link: DeepLink): string {
  return 'id' in link ? `${URL_PREFIX}${link.target}/${link.id}` : `${URL_PREFIX}${link.target}`;
}

/** Returns null for a URL that names no screen of the app. */
export function parseDeepLink(url: string): DeepLink | null {
  if (!url.startsWith(URL_PREFIX)) {
    return null;
  }
  const [name, idSegment] = url.slice(URL_PREFIX.length).split('/');
  const screenTarget = SCREEN_TARGETS.find((target) => target === name);
  if (screenTarget !== undefined) {
    return { target: screenTarget };
  }
  const recordTarget = RECORD_TARGETS.find((target) => target === name);
  const id = idSchema.safeParse(idSegment).data;
  return recordTarget === undefined || id === undefined ? null : { target: recordTarget, id };
}
