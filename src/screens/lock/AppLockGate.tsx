import type { ReactNode } from 'react';

export function AppLockGate(_props: { children: ReactNode }): ReactNode {
  return _props.children;
}
