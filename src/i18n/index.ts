// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as Translator } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LANGUAGE } from '../../core/records/account';
import en from '../locales/en.json';
import it from '../locales/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof it };
  }
}

export const i18n: Translator = createInstance();

i18n.use(initReactI18next).init({
  resources: { it: { translation: it }, en: { translation: en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});
