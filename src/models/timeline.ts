import type { CheckIn } from './checkIn';
import type { CalendarDate, Instant } from './time';

export type TimelineKind = 'checkIn' | 'task' | 'entry';

/** The sort key of the timeline, which lists in descending order. The id breaks ties. */
export interface TimelineCursor {
  date: CalendarDate;
  at: Instant;
  id: string;
}

export interface EntryPreview {
  title: string;
  excerpt: string;
}

export type TimelineItem = TimelineCursor &
  (
    | { kind: 'checkIn'; checkIn: CheckIn }
    | { kind: 'task'; utcOffset: number; title: string; categoryId: string | null }
    /** `preview` is null while the journal is locked. */
    | { kind: 'entry'; utcOffset: number; preview: EntryPreview | null }
  );

export type TimelineItemOf<Kind extends TimelineKind> = Extract<TimelineItem, { kind: Kind }>;

export interface TimelineFilter {
  /** Null lists all kinds. */
  kind: TimelineKind | null;
  /** The newest day to list. Null sets no limit. */
  latestDate: CalendarDate | null;
}
