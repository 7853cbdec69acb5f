import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishResources } from './englishResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Components use `useTranslation`; code outside React uses `i18n.t`. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // No key contains a dot, so a missing plural form needs no search for one that does.
  ignoreJSONStructure: false,
  // React Native draws text without markup, and a gardener's text is never parsed for placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
