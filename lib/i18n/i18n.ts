import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// The catalog is bundled, so initialization completes synchronously.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
