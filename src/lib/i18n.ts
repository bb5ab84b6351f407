import { createInstance } from 'i18next';

import common from '@/locales/en/common.json';
import create from '@/locales/en/create.json';
import editor from '@/locales/en/editor.json';
import library from '@/locales/en/library.json';
import output from '@/locales/en/output.json';
import result from '@/locales/en/result.json';
import sentences from '@/locales/en/sentences.json';
import settings from '@/locales/en/settings.json';
import shell from '@/locales/en/shell.json';
import teleprompter from '@/locales/en/teleprompter.json';

const englishResources = {
  common,
  create,
  editor,
  library,
  output,
  result,
  sentences,
  settings,
  shell,
  teleprompter,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // Translations render as React Native text, never as HTML.
  interpolation: { escapeValue: false },
});
