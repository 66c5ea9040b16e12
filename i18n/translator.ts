import 'intl-pluralrules';
import { createInstance } from 'i18next';
import bn from './locales/bn.json';
import en from './locales/en.json';
import hi from './locales/hi.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translator = createInstance();

// With the strings in hand and `initAsync` off, this has finished by the time it returns.
void translator.init({
  resources: { en: { translation: en }, hi: { translation: hi }, bn: { translation: bn } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
