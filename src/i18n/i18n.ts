// Hermes has no Intl.PluralRules, without which Arabic plurals are silently wrong.
import 'intl-pluralrules';
import {createInstance, type FormatterModule} from 'i18next';
import * as ar from './ar';
import {localizeDigits} from './digits';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Every number interpolated into a translation takes the digits of its language. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language = 'en') =>
    typeof value === 'number' ? localizeDigits(String(value), language) : value,
};

export const i18n = createInstance().use(numberFormatter);

i18n.init({
  resources: {en: {translation: {...en}}, ar: {translation: {...ar}}},
  lng: 'en',
  fallbackLng: 'en',
  // Text is never rendered as HTML, so values need no escaping.
  interpolation: {escapeValue: false, alwaysFormat: true},
});
