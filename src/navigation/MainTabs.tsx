import type { ReactNode } from 'react';

export function MainTabs(): ReactNode {
  return null;
}
