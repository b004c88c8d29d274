import type { ReactNode } from 'react';

export function PlusSection(): ReactNode {
  return null;
}
