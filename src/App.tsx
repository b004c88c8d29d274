import type { ReactNode } from 'react';
import type { Services } from './createServices';

export function App(_props: { services: Services }): ReactNode {
  return null;
}
