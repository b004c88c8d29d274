import { createContext, use } from 'react';
import type { Formatter } from '../i18n/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter requires a UiProvider');
  }
  return formatter;
}
