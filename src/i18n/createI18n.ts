import {createInstance, type i18n} from 'i18next';
import english from './en.json';
import spanish from './es.json';

/** A phone set to English gets English, and every other phone Mexican Spanish. */
export function createI18n(phoneLanguage: string): i18n {
  const instance = createInstance();
  instance.init({
    lng: phoneLanguage === 'en' ? 'en' : 'es',
    resources: {
      en: {translation: english},
      es: {translation: spanish satisfies typeof english},
    },
    initAsync: false,
    // Text components show text as it is; only HTML would need escaping.
    interpolation: {escapeValue: false},
  });
  return instance;
}
