import { aiPlan } from './en/aiPlan';
import { checkIns } from './en/checkIns';
import { common } from './en/common';
import { dataTransfer } from './en/dataTransfer';
import { insights } from './en/insights';
import { journal } from './en/journal';
import { locks } from './en/locks';
import { onboarding } from './en/onboarding';
import { plus } from './en/plus';
import { recentlyDeleted } from './en/recentlyDeleted';
import { reminders } from './en/reminders';
import { search } from './en/search';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { tasks } from './en/tasks';
import { timeline } from './en/timeline';
import { today } from './en/today';
import { widgets } from './en/widgets';

/** The English strings, one namespace per feature. */
export const englishResources = {
  aiPlan,
  checkIns,
  common,
  dataTransfer,
  insights,
  journal,
  locks,
  onboarding,
  plus,
  recentlyDeleted,
  reminders,
  search,
  settings,
  sync,
  tasks,
  timeline,
  today,
  widgets,
} as const;
