import type { TimelineItem } from '../../models/timeline';
import { buildTimelineRows } from './buildTimelineRows';

function buildItem(id: string, date: string): TimelineItem {
  return { kind: 'entry', id, date, at: 0, utcOffset: 0, preview: null };
}

const ITEMS = [
  buildItem('a', '2027-01-10'),
  buildItem('b', '2027-01-10'),
  buildItem('c', '2027-01-08'),
];

it('puts one heading above the items of each day', () => {
  const keys = buildTimelineRows(ITEMS, '2027-01-10').map(({ key }) => key);

  expect(keys).toEqual(['2027-01-10', 'a', 'b', '2027-01-08', 'c']);
});

it('starts with the selected day when that day is empty', () => {
  expect(buildTimelineRows(ITEMS, '2027-01-11').slice(0, 3)).toMatchObject([
    { type: 'heading', date: '2027-01-11' },
    { type: 'emptyDay' },
    { type: 'heading', date: '2027-01-10' },
  ]);
});
