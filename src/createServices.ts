import { createDatabase } from './db/createDatabase';
import type { DeviceAdapters } from './device/DeviceAdapters';
import { createI18n } from './i18n/createI18n';
import { createAiPlanService, type AiPlanService } from './services/aiPlan/createAiPlanService';
import { createBackupService, type BackupService } from './services/backup/createBackupService';
import {
  createCategoryService,
  type CategoryService,
} from './services/categories/createCategoryService';
import {
  createCheckInService,
  type CheckInService,
} from './services/checkIns/createCheckInService';
import {
  createDataErasureService,
  type DataErasureService,
} from './services/dataErasure/createDataErasureService';
import {
  createDeepLinkService,
  type DeepLinkService,
} from './services/deepLinks/createDeepLinkService';
import { createHealthService, type HealthService } from './services/health/createHealthService';
import { createImportService, type ImportService } from './services/imports/createImportService';
import {
  createInsightsService,
  type InsightsService,
} from './services/insights/createInsightsService';
import { createJournalService, type JournalService } from './services/journal/createJournalService';
import { createLockService, type LockService } from './services/locks/createLockService';
import { createPlannerService, type PlannerService } from './services/planner/createPlannerService';
import { createPlanService, type PlanService } from './services/plans/createPlanService';
import { createPlusService, type PlusService } from './services/plus/createPlusService';
import {
  createRecentlyDeletedService,
  type RecentlyDeletedService,
} from './services/recentlyDeleted/createRecentlyDeletedService';
import {
  createReminderService,
  type ReminderService,
} from './services/reminders/createReminderService';
import { createSearchService, type SearchService } from './services/search/createSearchService';
import { createStartupService, type StartupService } from './services/startup/createStartupService';
import { createSyncService, type SyncService } from './services/sync/createSyncService';
import {
  createSystemReminderService,
  type SystemReminderService,
} from './services/systemReminders/createSystemReminderService';
import { createTaskService, type TaskService } from './services/tasks/createTaskService';
import {
  createTimelineService,
  type TimelineService,
} from './services/timeline/createTimelineService';
import { createWidgetService, type WidgetService } from './services/widgets/createWidgetService';
import type { ServiceContext } from './services/ServiceContext';
import { createPersistedStores, type PersistedStore } from './store/createPersistedStores';
import { preferencesDefinition, type Preferences } from './store/preferences';

export interface Services extends ServiceContext {
  aiPlan: AiPlanService;
  backup: BackupService;
  categories: CategoryService;
  checkIns: CheckInService;
  dataErasure: DataErasureService;
  deepLinks: DeepLinkService;
  health: HealthService;
  imports: ImportService;
  insights: InsightsService;
  journal: JournalService;
  locks: LockService;
  planner: PlannerService;
  plans: PlanService;
  plus: PlusService;
  preferences: PersistedStore<Preferences>;
  recentlyDeleted: RecentlyDeletedService;
  reminders: ReminderService;
  search: SearchService;
  startup: StartupService;
  sync: SyncService;
  systemReminders: SystemReminderService;
  tasks: TaskService;
  timeline: TimelineService;
  widgets: WidgetService;
}

/** Builds one app instance and starts it, with or without a user interface. */
export function createServices(device: DeviceAdapters): Services {
  const context: ServiceContext = {
    device,
    database: createDatabase(device.sqlDriver, device.clock),
    persistedStores: createPersistedStores(device.keyValueStore),
    i18n: createI18n(),
  };
  const deepLinks = createDeepLinkService(context);
  const locks = createLockService(context);
  const plus = createPlusService(context);
  const tasks = createTaskService(context);
  const health = createHealthService(context);
  const core = { ...context, deepLinks, locks, plus, tasks };

  const aiPlan = createAiPlanService(core);
  const recentlyDeleted = createRecentlyDeletedService(core);
  const reminders = createReminderService(core);
  const sync = createSyncService(core);
  const systemReminders = createSystemReminderService(core);
  const widgets = createWidgetService(core);
  const erasureDependencies = { ...core, sync, widgets };
  // They start in this order. Sync raises the revision counter, which must precede every write.
  const backgroundServices = {
    sync,
    locks,
    plus,
    tasks,
    deepLinks,
    reminders,
    widgets,
    systemReminders,
    health,
    aiPlan,
    recentlyDeleted,
  };

  return {
    ...context,
    ...backgroundServices,
    backup: createBackupService(core),
    categories: createCategoryService(context),
    checkIns: createCheckInService(context),
    dataErasure: createDataErasureService(erasureDependencies),
    imports: createImportService(core),
    insights: createInsightsService(context),
    journal: createJournalService(core),
    planner: createPlannerService(context),
    plans: createPlanService(core),
    preferences: context.persistedStores.create(preferencesDefinition),
    search: createSearchService(core),
    timeline: createTimelineService(core),
    // Last, because it loads the persisted stores that the services above have created.
    startup: createStartupService(context, Object.values(backgroundServices)),
  };
}
