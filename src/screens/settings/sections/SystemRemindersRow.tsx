import type { ReactNode } from 'react';

export function SystemRemindersRow(): ReactNode {
  return null;
}
