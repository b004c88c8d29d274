import { z } from 'zod';
import type { SystemReminders } from '../SystemReminders';
import type { Spec as NativeReminders } from './specs/NativeRemindersIOS';

const accessSchema = z.enum(['notDetermined', 'granted', 'denied']);
const statusSchema = z.enum(['open', 'completed', 'deleted', 'unknown']);

function rejectUnsupported(): Promise<never> {
  return Promise.reject(new Error('System reminders are unsupported on this platform'));
}

const UNSUPPORTED_REMINDERS: SystemReminders = {
  getAccess: () => Promise.resolve('unsupported'),
  requestAccess: () => Promise.resolve('unsupported'),
  create: rejectUnsupported,
  update: rejectUnsupported,
  remove: rejectUnsupported,
  getStatus: () => Promise.resolve('unknown'),
};

/** `nativeReminders` is null on Android, which has no system reminders store. */
export function createSystemReminders(nativeReminders: NativeReminders | null): SystemReminders {
  if (nativeReminders === null) {
    return UNSUPPORTED_REMINDERS;
  }
  return {
    getAccess: async () => accessSchema.parse(await nativeReminders.getAccess()),
    requestAccess: async () => accessSchema.parse(await nativeReminders.requestAccess()),
    create: (fields) => nativeReminders.createReminder(JSON.stringify(fields)),
    update: (linkId, fields) => nativeReminders.updateReminder(linkId, JSON.stringify(fields)),
    remove: (linkId) => nativeReminders.removeReminder(linkId),
    getStatus: async (linkId) => statusSchema.parse(await nativeReminders.getStatus(linkId)),
  };
}
