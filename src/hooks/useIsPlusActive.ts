import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsPlusActive(): boolean {
  return useStore(useServices().plus.store, (access) => access.isPlusActive);
}
