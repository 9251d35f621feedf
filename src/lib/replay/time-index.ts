/** Ascending times in buckets of equal duration, so that a lookup searches one bucket. */
export type TimeIndex = {
  timesMs: readonly number[];
  bucketDurationMs: number;
  /** For each bucket, the number of times before its start. */
  bucketOffsets: readonly number[];
};

/** `timesMs` must be ascending and within 0 to `durationMs`. There is about one bucket per time. */
export function createTimeIndex(timesMs: readonly number[], durationMs: number): TimeIndex {
  const bucketDurationMs = Math.ceil(durationMs / timesMs.length);
  const bucketOffsets: number[] = [];
  let offset = 0;
  for (let startMs = 0; startMs <= durationMs + bucketDurationMs; startMs += bucketDurationMs) {
    while (offset < timesMs.length && timesMs[offset] < startMs) offset += 1;
    bucketOffsets.push(offset);
  }
  return { timesMs, bucketDurationMs, bucketOffsets };
}

/** Returns the index of the last time at or before `positionMs`, or 0 when there is none. */
export function searchTimeIndex(timeIndex: TimeIndex, positionMs: number): number {
  const { timesMs, bucketDurationMs, bucketOffsets } = timeIndex;
  const bucketIndex = Math.floor(positionMs / bucketDurationMs);
  let low = bucketOffsets[bucketIndex];
  let high = bucketOffsets[bucketIndex + 1];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (timesMs[middle] <= positionMs) low = middle + 1;
    else high = middle;
  }
  return Math.max(low - 1, 0);
}
