import { createInstance } from 'i18next';
import { formatDurationText } from './duration-text';
import { english } from './locales/en';

it.each([
  [0, '0 sec'],
  [59, '59 sec'],
  [60, '1 min'],
  [710, '12 min'],
  [3590, '1 hr'],
  [3900, '1 hr 5 min'],
])('formats %i seconds as "%s"', async (durationSec, expectedText) => {
  const t = await createInstance().init({ lng: 'en', resources: { en: { translation: english } } });

  expect(formatDurationText(durationSec, t)).toBe(expectedText);
});
