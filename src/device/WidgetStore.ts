import type { Mood } from '../models/mood';
import type { Instant } from '../models/time';
import type { WidgetSnapshot } from '../models/widgetSnapshot';

/** A check-in that a widget logged. Its UUID becomes the id of the stored check-in. */
export interface WidgetCheckIn {
  id: string;
  mood: Mood;
  at: Instant;
  utcOffset: number;
}

/** The storage that the app shares with its widgets. */
export interface WidgetStore {
  /** Replaces the snapshot atomically and reloads the widgets. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  listCheckIns(): Promise<WidgetCheckIn[]>;
  removeCheckIns(ids: string[]): Promise<void>;
  /** Removes the snapshot and every check-in. */
  removeAllData(): Promise<void>;
}
