import { UTCDate } from '@date-fns/utc';
import { getDayPeriod } from './day-period';

it.each([
  ['00:00', 'earlyHours'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
  ['21:59', 'evening'],
  ['22:00', 'night'],
])('assigns %s to %s', (time, expectedPeriod) => {
  expect(getDayPeriod(new UTCDate(`2027-01-07T${time}Z`))).toBe(expectedPeriod);
});
