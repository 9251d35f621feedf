// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { selectLanguage } from './language';
import { english } from './locales/en';
import { spanish } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

i18next.use(initReactI18next).init({
  resources: { en: { translation: english }, es: { translation: spanish } },
  lng: selectLanguage('system', getLocales()),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
