import type { ReactNode } from 'react';

export function HealthRow(): ReactNode {
  return null;
}
