import type { ReactNode } from 'react';

export function JournalLockGate(_props: { children: ReactNode }): ReactNode {
  return _props.children;
}
