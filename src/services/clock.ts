export type Clock = {
  /** The current UTC instant, as an ISO 8601 string with milliseconds. */
  getTimestamp(): string;
  /** Minutes east of UTC in the device's current time zone. */
  getUtcOffsetMinutes(): number;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the device's date and time. */
  getMonotonicMs(): number;
};

export const systemClock: Clock = {
  getTimestamp: () => new Date().toISOString(),
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
  getMonotonicMs: () => performance.now(),
};
