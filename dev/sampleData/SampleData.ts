import type { Category } from '../../src/models/category';
import type { CheckIn } from '../../src/models/checkIn';
import type { JournalEntry } from '../../src/models/journalEntry';
import type { Plan, PlanItem } from '../../src/models/plan';
import type { Draft } from '../../src/models/record';
import type { Task } from '../../src/models/task';
import type { CalendarDate, Instant, TimeZone } from '../../src/models/time';
import type { Random } from './createRandom';

export interface SampleData {
  categories: Draft<Category>[];
  tasks: Draft<Task>[];
  plans: Draft<Plan>[];
  planItems: Draft<PlanItem>[];
  checkIns: Draft<CheckIn>[];
  journalEntries: Draft<JournalEntry>[];
}

export interface SampleContext {
  now: Instant;
  today: CalendarDate;
  zone: TimeZone;
  random: Random;
}

export function mergeSampleData(parts: Partial<SampleData>[]): SampleData {
  return {
    categories: parts.flatMap((part) => part.categories ?? []),
    tasks: parts.flatMap((part) => part.tasks ?? []),
    plans: parts.flatMap((part) => part.plans ?? []),
    planItems: parts.flatMap((part) => part.planItems ?? []),
    checkIns: parts.flatMap((part) => part.checkIns ?? []),
    journalEntries: parts.flatMap((part) => part.journalEntries ?? []),
  };
}
