import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { RemindersAccess } from '../../device/SystemReminders';
import { useServices } from '../../hooks/useServices';

interface SystemRemindersState {
  access: RemindersAccess;
  isConnected: boolean;
}

/** Reads the access to the reminders app again when the caller mounts. */
export function useSystemReminders(): SystemRemindersState {
  const { systemReminders } = useServices();
  useEffect(() => {
    // After a failed read the last known access stays on screen.
    systemReminders.refreshAccess().catch(() => undefined);
  }, [systemReminders]);
  return {
    access: useStore(systemReminders.store, (state) => state.access),
    isConnected: useStore(systemReminders.settings, (state) => state.isConnected),
  };
}
