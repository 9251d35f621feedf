import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInMinute, monthsInYear } from 'date-fns/constants';

export type ZonedTimestamp = { createdAt: string; utcOffsetMinutes: number };

function getWallClockMs({ createdAt, utcOffsetMinutes }: ZonedTimestamp): number {
  return Date.parse(createdAt) + utcOffsetMinutes * millisecondsInMinute;
}

/**
 * Returns a date whose fields read as the wall clock did where the record was made, in whichever
 * time zone the device is now. Use it for display and grouping, never as an instant.
 */
export function getLocalDate(record: ZonedTimestamp): Date {
  return new UTCDate(getWallClockMs(record));
}

// A day number counts wall-clock days from 1 January 1970. A month number is year × 12 + month.

export function getLocalDayNumber(record: ZonedTimestamp): number {
  return Math.floor(getWallClockMs(record) / millisecondsInDay);
}

export function getDayNumber(wallClockDate: Date): number {
  return Math.floor(wallClockDate.getTime() / millisecondsInDay);
}

export function getDayDate(dayNumber: number): Date {
  return new UTCDate(dayNumber * millisecondsInDay);
}

export function getMonthNumber(dayNumber: number): number {
  const date = getDayDate(dayNumber);
  return date.getFullYear() * monthsInYear + date.getMonth();
}

export function getMonthDate(monthNumber: number): Date {
  return new UTCDate(Math.floor(monthNumber / monthsInYear), monthNumber % monthsInYear, 1);
}

export function getFirstDayNumber(monthNumber: number): number {
  return getDayNumber(getMonthDate(monthNumber));
}
