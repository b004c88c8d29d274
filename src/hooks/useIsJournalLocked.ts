import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsJournalLocked(): boolean {
  return useStore(useServices().locks.store, (state) => state.isJournalLocked);
}
