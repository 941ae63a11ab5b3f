import { createInstance } from 'i18next';

import english from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Services and schemas call `i18n.t`; components use `useTranslation`. */
export const i18n = createInstance();

// With bundled resources and `initAsync: false`, init completes before it returns.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
