import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import type { LockState } from '../../store/locks';
import { BackgroundCover } from './BackgroundCover';
import { LockGate } from './LockGate';
import { LockScreen } from './LockScreen';

const COVERS = { lockScreen: <LockScreen />, background: <BackgroundCover />, none: null };

function selectCover(state: LockState): keyof typeof COVERS {
  if (state.isAppLocked || state.hasLockOffNotice) {
    return 'lockScreen';
  }
  // The journal lock counts too, because entry titles appear on other screens.
  const isAnyLockOn = state.isAppLockOn || state.isJournalLockOn;
  return state.isInBackground && isAnyLockOn ? 'background' : 'none';
}

/** Wraps the navigator together with the host of its sheets and toasts. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const cover = useStore(useServices().locks.store, selectCover);
  return <LockGate cover={COVERS[cover]}>{children}</LockGate>;
}
