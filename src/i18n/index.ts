import { createInstance } from 'i18next';

import { ENGLISH } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH };
  }
}

/** Services and schemas call `i18n.t`; components use `useTranslation`. */
export const i18n = createInstance();

// With bundled resources and `initAsync: false`, init completes before it returns.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: ENGLISH } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
