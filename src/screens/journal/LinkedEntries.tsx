import type { ReactNode } from 'react';

export function LinkedEntries(_props: { targetId: string }): ReactNode {
  return null;
}
