import { strFromU8, strToU8 } from 'fflate';

export type StoredValue = string | Uint8Array;
/** Maps a key to its new value, or to null for a deletion. */
export type Changes = Map<string, StoredValue | null>;

type EncodedValue = string | { base64: string } | null;

/** Two logs of this size, once encoded, fit in localStorage's quota of about 5 MB. */
const MAX_LOG_LENGTH = 1_500_000;

function encodeValue(value: StoredValue | null): EncodedValue {
  return value instanceof Uint8Array ? { base64: btoa(strFromU8(value, true)) } : value;
}

function decodeValue(value: EncodedValue): StoredValue | null {
  return value === null || typeof value === 'string' ? value : strToU8(atob(value.base64), true);
}

export function canLogChanges(changes: Changes): boolean {
  let length = 0;
  for (const [key, value] of changes) length += key.length + (value?.length ?? 0);
  return length <= MAX_LOG_LENGTH;
}

export function readLog(name: string): Changes {
  const entries: [string, EncodedValue][] = JSON.parse(localStorage.getItem(name) ?? '[]');
  return new Map(entries.map(([key, value]) => [key, decodeValue(value)]));
}

/** Empties the log when `changes` do not fit, so that it never replays an outdated value. */
export function writeLog(name: string, changes: Changes): void {
  localStorage.removeItem(name);
  if (changes.size === 0 || !canLogChanges(changes)) return;

  const entries = Array.from(changes, ([key, value]) => [key, encodeValue(value)]);
  localStorage.setItem(name, JSON.stringify(entries));
}
