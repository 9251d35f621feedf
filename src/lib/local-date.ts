import { UTCDate } from '@date-fns/utc';
import { millisecondsInMinute } from 'date-fns/constants';

export type ZonedTimestamp = { createdAt: string; utcOffsetMinutes: number };

/**
 * Returns a date whose fields read as the wall clock did where the record was made, in whichever
 * time zone the device is now. Use it for display and grouping, never as an instant.
 */
export function getLocalDate({ createdAt, utcOffsetMinutes }: ZonedTimestamp): Date {
  return new UTCDate(Date.parse(createdAt) + utcOffsetMinutes * millisecondsInMinute);
}
