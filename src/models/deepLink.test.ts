import { formatDeepLink, parseDeepLink } from './deepLink';
import { createId } from './record';

it.each([{ target: 'today' }, { target: 'task', id: createId() }])(
  'round-trips $target',
  (link) => {
    expect(parseDeepLink(formatDeepLink(link))).toEqual(link);
  },
);

it.each(['https://example.com/today', 'evenlark://unknown', 'evenlark://task/1'])(
  'ignores %s',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
