type DayPeriod = 'earlyHours' | 'morning' | 'afternoon' | 'evening' | 'night';

/** `date` is a wall-clock date from `getLocalDate`. */
export function getDayPeriod(date: Date): DayPeriod {
  const hour = date.getHours();
  if (hour < 5) return 'earlyHours';
  if (hour < 12) return 'morning';
  if (hour < 18) return 'afternoon';
  return hour < 22 ? 'evening' : 'night';
}
