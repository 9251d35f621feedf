import { isSearchDue, isVerificationDue } from './detection-schedule';

it('searches at once when the clock is set back', () => {
  expect(isSearchDue({ lastDetectionMs: 60_000, trackingStartMs: 0 }, 0)).toBe(true);
});

it('verifies a tracked sheet at doubling intervals', () => {
  const detectionTimes = [0];
  for (let timestampMs = 0; timestampMs <= 20_000; timestampMs += 100) {
    const history = { lastDetectionMs: detectionTimes.at(-1), trackingStartMs: 0 };
    if (isVerificationDue(history, timestampMs)) detectionTimes.push(timestampMs);
  }

  expect(detectionTimes).toEqual([0, 1000, 2000, 4000, 8000, 16_000]);
});
