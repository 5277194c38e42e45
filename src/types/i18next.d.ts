import type english from '../i18n/en.json';

// Makes a key that en.json lacks a type error.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}
