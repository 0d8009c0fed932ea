import { LANGUAGES, type Language } from '@school-safety/core/common';
import { createInstance, type FlatNamespace, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import * as bn from './locales/bn';
import * as en from './locales/en';
import * as hi from './locales/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', bn: 'বাংলা' };

export const deviceLanguage = (): Language => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

const namespaces = Object.keys(en);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, hi: { ...hi }, bn: { ...bn } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  ns: namespaces,
  defaultNS: 'common',
  initAsync: false,
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});

/** A key with its namespace, such as `account:settings.title`. */
export type TextKey = ParseKeys<['common', ...FlatNamespace[]]>;

const lookUp = i18n.t as (keys: string | string[], options?: object) => string;

export const translate = (key: TextKey): string => lookUp(key);

/** Looks in every namespace for the first of some keys that are made from a server's code. */
export function translateCode(keys: string[], values?: Record<string, string | number>): string {
  return lookUp(keys, { ns: namespaces, nsSeparator: false, replace: values });
}
