import { UTCDate } from '@date-fns/utc';
import { formatLocalizedDate } from './date-formats';

const date = new UTCDate('2027-01-07T21:40:00.000Z');

it.each([
  ['en', 'GB', 'Thursday 7 January'],
  ['en', 'US', 'Thursday, January 7'],
  ['es', 'US', 'jueves, 7 de enero'],
])('formats a long date in %s-%s', (language, regionCode, expectedText) => {
  const dateLocale = { language, regionCode, uses24hourClock: null };

  expect(formatLocalizedDate(date, 'longDate', dateLocale)).toBe(expectedText);
});

it.each([
  [true, '21:40'],
  [false, '9:40 PM'],
])('formats a time when uses24hourClock is %s', (uses24hourClock, expectedText) => {
  const dateLocale = { language: 'en', regionCode: 'US', uses24hourClock };

  expect(formatLocalizedDate(date, 'time', dateLocale)).toBe(expectedText);
});
