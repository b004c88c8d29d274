import { groupBy } from 'lodash-es';
import type { CalendarDate } from '../../models/time';
import type { TimelineItem } from '../../models/timeline';

export type TimelineRow = { key: string; date: CalendarDate } & (
  | { type: 'heading' | 'emptyDay' }
  | { type: 'item'; item: TimelineItem; index: number; itemCount: number }
);

/** Groups `items` by day. `selectedDate` gets a heading even when nothing happened on it. */
export function buildTimelineRows(
  items: readonly TimelineItem[],
  selectedDate: CalendarDate | null,
): TimelineRow[] {
  const itemsByDate: Record<CalendarDate, TimelineItem[]> = {
    ...(selectedDate !== null && { [selectedDate]: [] }),
    ...groupBy(items, 'date'),
  };
  return Object.entries(itemsByDate).flatMap(([date, dayItems]): TimelineRow[] => {
    const heading: TimelineRow = { type: 'heading', key: date, date };
    if (dayItems.length === 0) {
      return [heading, { type: 'emptyDay', key: `empty ${date}`, date }];
    }
    const itemCount = dayItems.length;
    return [
      heading,
      ...dayItems.map((item, index): TimelineRow => ({
        type: 'item',
        key: item.id,
        date,
        item,
        index,
        itemCount,
      })),
    ];
  });
}
