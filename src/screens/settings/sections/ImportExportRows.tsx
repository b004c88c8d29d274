import type { ReactNode } from 'react';

export function ImportExportRows(): ReactNode {
  return null;
}
