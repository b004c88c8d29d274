import type { ReactNode } from 'react';
import { ConcealmentContext } from '../../components/overlay/ConcealmentContext';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { JournalLockScreen } from './JournalLockScreen';
import { LockGate } from './LockGate';

/** Wraps the whole content of a screen that shows journal text. */
export function JournalLockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsJournalLocked();
  return (
    <LockGate cover={isLocked ? <JournalLockScreen /> : null}>
      <ConcealmentContext value={isLocked}>{children}</ConcealmentContext>
    </LockGate>
  );
}
