import { UTCDate } from '@date-fns/utc';
import { formatLocalizedDate, selectFirstWeekday } from './date-formats';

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

it.each([
  ['Sunday when the phone says so', 'GB', 1, 0],
  ['Saturday when the phone says so', 'EG', 7, 6],
  ['Monday by default in Britain', 'GB', null, 1],
  ['Sunday by default in the United States', 'US', null, 0],
])('starts the week on %s', (_description, regionCode, deviceFirstWeekday, expectedWeekday) => {
  const dateLocale = { language: 'en', regionCode, uses24hourClock: null };

  expect(selectFirstWeekday(dateLocale, deviceFirstWeekday)).toBe(expectedWeekday);
});
