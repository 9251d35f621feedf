import { minutesInDay } from 'date-fns/constants';
import type { Layer } from '@/models/layer';

export const FORMAT_VERSION_KEY = 'formatVersion';
export const REVISION_KEY = 'revision';
export const LAYER_COUNT_KEY = 'layerCount';
/** Precedes the name of a recovery file that may be older than its records. */
export const DIRTY_KEY_PREFIX = 'dirty/';
/** Precedes the id of a page whose recovery failed with an I/O error. */
export const RETRY_KEY_PREFIX = 'retry/';
export const SETTINGS_KEY = 'settings';
export const FEELING_KEY_PREFIX = 'feeling/';
export const PROMPT_KEY_PREFIX = 'prompt/';
export const LAYER_KEY_PREFIX = 'layer/';

const LAYER_KEY_PART_COUNT = 5;
const ID_LENGTH = 36;

/**
 * The immutable fields of a layer. Its key holds them, time first, so the journal's order, its
 * calendar and each page's layers are known without reading a record.
 */
export type LayerEntry = Pick<Layer, 'id' | 'pageId' | 'createdAt' | 'utcOffsetMinutes'>;

export function getLayerKey({ createdAt, utcOffsetMinutes, pageId, id }: LayerEntry): string {
  return `${LAYER_KEY_PREFIX}${createdAt}/${utcOffsetMinutes}/${pageId}/${id}`;
}

/** Returns `null` for a corrupt key whose date cannot be shown, or whose ids have another length. */
export function parseLayerKey(key: string): LayerEntry | null {
  const parts = key.split('/');
  const entry = {
    createdAt: parts[1],
    utcOffsetMinutes: Number(parts[2]),
    pageId: parts[3],
    id: parts[4],
  };
  // A schema would be too slow here, because launch parses every layer key.
  const isValid =
    parts.length === LAYER_KEY_PART_COUNT &&
    entry.pageId.length === ID_LENGTH &&
    entry.id.length === ID_LENGTH &&
    String(entry.utcOffsetMinutes) === parts[2] &&
    Math.abs(entry.utcOffsetMinutes) <= minutesInDay &&
    !Number.isNaN(Date.parse(entry.createdAt));
  return isValid ? entry : null;
}

export function getPageKey(pageId: string): string {
  return `page/${pageId}`;
}

export function getGuideParamsKey(layerId: string): string {
  return `guide/${layerId}`;
}

export function getGeometryKey(layerId: string): string {
  return `geometry/${layerId}`;
}

export function getEventsKey(layerId: string): string {
  return `events/${layerId}`;
}

/** Selects the keys that launch needs. `keys` has about five entries a page, so it is scanned once. */
export function classifyKeys(keys: readonly string[]) {
  const layerKeys: string[] = [];
  const dirtyKeys: string[] = [];
  const retryKeys: string[] = [];
  const preferenceKeys: string[] = [];
  const groupsByPrefix = new Map([
    [LAYER_KEY_PREFIX, layerKeys],
    [DIRTY_KEY_PREFIX, dirtyKeys],
    [RETRY_KEY_PREFIX, retryKeys],
    [FEELING_KEY_PREFIX, preferenceKeys],
    [PROMPT_KEY_PREFIX, preferenceKeys],
  ]);
  for (const key of keys) groupsByPrefix.get(key.slice(0, key.indexOf('/') + 1))?.push(key);
  return { layerKeys, dirtyKeys, retryKeys, preferenceKeys };
}
