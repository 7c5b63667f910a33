import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: { ...en } },
  initAsync: false,
  // React Native renders strings as text, so there is no HTML to escape.
  interpolation: { escapeValue: false },
});
