import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is never rendered as HTML.
  interpolation: { escapeValue: false },
});

/** For text outside React, such as notifications. Components use `useTranslation`. */
export const translate = i18n.t;
