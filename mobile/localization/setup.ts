// Hermes has no Intl.PluralRules.

import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './pt-BR/account';
import { areas } from './pt-BR/areas';
import { common } from './pt-BR/common';
import { events } from './pt-BR/events';
import { lodging } from './pt-BR/lodging';
import { notices } from './pt-BR/notices';
import { staff } from './pt-BR/staff';

const translation = {
  ...common,
  ...account,
  ...events,
  ...notices,
  ...areas,
  lodging,
  staff,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'pt-BR',
  resources: { 'pt-BR': { translation } },
  initAsync: false,
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});
