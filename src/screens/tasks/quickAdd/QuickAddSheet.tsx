import type { ReactNode } from 'react';

export function QuickAddSheet(_props: { isOpen: boolean; onClose: () => void }): ReactNode {
  return null;
}
