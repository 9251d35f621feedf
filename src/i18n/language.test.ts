import { selectLanguage } from './language';

it('selects the first supported device language', () => {
  expect(selectLanguage('system', [{ languageCode: 'ca' }, { languageCode: 'es' }])).toBe('es');
});

it('selects English when no device language is supported', () => {
  expect(selectLanguage('system', [{ languageCode: 'ja' }])).toBe('en');
});

it('prefers the language chosen in Settings', () => {
  expect(selectLanguage('en', [{ languageCode: 'es' }])).toBe('en');
});
