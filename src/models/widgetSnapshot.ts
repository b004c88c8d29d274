import type { Mood } from './mood';
import type { CalendarDate, Instant } from './time';

/** The Today widget draws this many items, and Daily Focus draws the first. */
export const MAX_WIDGET_ITEM_COUNT = 3;

export interface WidgetPlanItem {
  title: string;
  /** Formatted for the day that holds the item, for example `Due 15:00`. */
  detail: string;
  /** From this instant, `labels.overdue` replaces `detail`. Null when the task has no due date. */
  overdueAt: Instant | null;
  /** `evenlark://task/<id>`. */
  url: string;
}

export interface WidgetPlanDay {
  /** For example `1 of 4 done`. */
  progress: string;
  /** The first open items in plan order. Empty when `isContentHidden` is true. */
  items: WidgetPlanItem[];
  /** Drawn when `items` is empty: the plan is complete, or its content is hidden. */
  message: string;
}

export interface WidgetLabels {
  todayTitle: string;
  focusTitle: string;
  moodTitle: string;
  /** Drawn on a date that is absent from `days`. */
  noPlan: string;
  overdue: string;
  /** Drawn in place of the latest mood when there is none or it is hidden. */
  moodPrompt: string;
  /** Confirms a check-in from the widget when `isContentHidden` is true. */
  checkInSaved: string;
  /** The names of moods 1 to 5, in order. */
  moodNames: string[];
  unlockWithPlus: string;
}

/**
 * Everything that the three widgets draw. It never holds journal content or notes.
 * `WidgetSnapshot.swift` and `WidgetSnapshot.kt` decode it and ignore any other `version`.
 */
export interface WidgetSnapshot {
  version: 1;
  /** True when the app lock hides task titles and moods, including moods logged by the widget. */
  isContentHidden: boolean;
  /** The plans of today and tomorrow, if they have items. A widget selects the current date. */
  days: Record<CalendarDate, WidgetPlanDay>;
  /**
   * Null when `isContentHidden` is true. The widget formats `at` itself, because it also draws
   * later check-ins that the app has not imported yet.
   */
  latestCheckIn: { mood: Mood; at: Instant } | null;
  /**
   * The Plus widgets are unlocked before this instant; null means no access. On iOS a current
   * StoreKit entitlement unlocks them too, so the other fields must not depend on Plus.
   */
  plusAccessEndsAt: Instant | null;
  labels: WidgetLabels;
}
