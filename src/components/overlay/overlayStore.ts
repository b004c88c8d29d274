import { omit } from 'lodash-es';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Action } from '../Action';

export interface Toast {
  message: string;
  tone?: 'default' | 'danger';
  actions?: readonly [] | readonly [Action] | readonly [Action, Action];
}

interface OverlayState {
  /** The open sheets, bottom to top. */
  sheetIds: string[];
  toast: (Toast & { id: number }) | null;
  /** The heights of the mounted bars and footers, which a toast must not cover. */
  clearanceById: Record<string, number>;
  addSheet: (id: string) => void;
  removeSheet: (id: string) => void;
  /** Replaces the visible toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  setClearance: (id: string, height: number) => void;
  removeClearance: (id: string) => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let toastCount = 0;
  return createStore<OverlayState>((set) => ({
    sheetIds: [],
    toast: null,
    clearanceById: {},
    addSheet: (id) => set(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] })),
    removeSheet: (id) =>
      set(({ sheetIds }) => ({ sheetIds: sheetIds.filter((sheetId) => sheetId !== id) })),
    showToast: (toast) => set({ toast: { ...toast, id: ++toastCount } }),
    hideToast: () => set({ toast: null }),
    setClearance: (id, height) =>
      set(({ clearanceById }) => ({ clearanceById: { ...clearanceById, [id]: height } })),
    removeClearance: (id) =>
      set(({ clearanceById }) => ({ clearanceById: omit(clearanceById, id) })),
  }));
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayState<Value>(select: (state: OverlayState) => Value): Value {
  const store = use(OverlayContext);
  if (store === null) {
    throw new Error('useOverlayState requires a UiProvider');
  }
  return useStore(store, select);
}
