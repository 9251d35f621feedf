import { format } from 'date-fns/format';
import { getLocalDate } from './local-date';

it.each([
  [780, '2027-01-08 00:30'],
  [-600, '2027-01-07 01:30'],
  [345, '2027-01-07 17:15'],
])('reads as the wall clock at a UTC offset of %i minutes', (utcOffsetMinutes, expectedText) => {
  const localDate = getLocalDate({ createdAt: '2027-01-07T11:30:00.000Z', utcOffsetMinutes });

  expect(format(localDate, 'yyyy-MM-dd HH:mm')).toBe(expectedText);
});
