import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { NotificationSettings } from '../../device/Notifier';
import { useServices } from '../../hooks/useServices';

/** Reads the system's notification settings again when the caller mounts. */
export function useNotificationSettings(): NotificationSettings {
  const { reminders } = useServices();
  useEffect(() => void reminders.reconcile(), [reminders]);
  return useStore(reminders.store);
}
