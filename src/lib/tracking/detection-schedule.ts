export type DetectionHistory = {
  lastDetectionMs: number;
  /** When the sheet that is being tracked was detected. */
  trackingStartMs: number;
};

export const INITIAL_DETECTION_HISTORY: DetectionHistory = {
  lastDetectionMs: -Infinity,
  trackingStartMs: 0,
};

/** Detection costs about 20 tracked frames, so it is spaced out to keep the controls responsive. */
const SEARCH_INTERVAL_MS = 400;

const FIRST_VERIFICATION_INTERVAL_MS = 1000;

/** Returns whether to search for a sheet that is not being tracked. */
export function isSearchDue({ lastDetectionMs }: DetectionHistory, timestampMs: number): boolean {
  // The absolute value keeps detection running if the clock is set back.
  return Math.abs(timestampMs - lastDetectionMs) >= SEARCH_INTERVAL_MS;
}

/** A sheet may have been detected wrongly under a hand, so it is checked after 1, 2, 4, 8… seconds. */
export function isVerificationDue(
  { lastDetectionMs, trackingStartMs }: DetectionHistory,
  timestampMs: number,
): boolean {
  const intervalMs = Math.max(FIRST_VERIFICATION_INTERVAL_MS, lastDetectionMs - trackingStartMs);
  return timestampMs - lastDetectionMs >= intervalMs;
}
