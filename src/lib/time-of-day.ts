export type TimeOfDay = { hour: number; minute: number };

/** Returns a local date at `time`, on a day when no time zone changed its clocks. */
export function createTimeDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2025, 0, 15, hour, minute);
}
