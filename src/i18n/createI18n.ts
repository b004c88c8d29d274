import { createInstance, type i18n } from 'i18next';
import { englishResources } from './englishResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: englishResources },
    defaultNS: 'common',
    initAsync: false,
    // Strings are rendered as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
