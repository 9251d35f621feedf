import { english } from './locales/en';
import { spanish } from './locales/es';

function flattenTranslations(translations, keyPrefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : flattenTranslations(value, `${keyPrefix}${name}.`),
  );
}

function listKeys(translations) {
  return flattenTranslations(translations)
    .map(({ key }) => key)
    .sort();
}

function listPlaceholders(translations) {
  return flattenTranslations(translations)
    .flatMap(({ key, text }) => (text.match(/{{.+?}}/g) ?? []).map((name) => `${key} ${name}`))
    .sort();
}

it('has the same keys in English and Spanish', () => {
  expect(listKeys(spanish)).toEqual(listKeys(english));
});

it('has the same placeholders in English and Spanish', () => {
  expect(listPlaceholders(spanish)).toEqual(listPlaceholders(english));
});
