import type { Layer } from '@/models/layer';

export const FORMAT_VERSION_KEY = 'formatVersion';
export const SETTINGS_KEY = 'settings';
export const FEELING_KEY_PREFIX = 'feeling/';
export const PROMPT_KEY_PREFIX = 'prompt/';
export const LAYER_KEY_PREFIX = 'layer/';

/**
 * The immutable fields of a layer. Its key holds them, time first, so the journal's order, its
 * calendar and each page's layers are known without reading a record.
 */
export type LayerEntry = Pick<Layer, 'id' | 'pageId' | 'createdAt' | 'utcOffsetMinutes'>;

export function getLayerKey({ createdAt, utcOffsetMinutes, pageId, id }: LayerEntry): string {
  return `${LAYER_KEY_PREFIX}${createdAt}/${utcOffsetMinutes}/${pageId}/${id}`;
}

export function parseLayerKey(key: string): LayerEntry {
  const parts = key.split('/');
  return {
    createdAt: parts[1],
    utcOffsetMinutes: Number(parts[2]),
    pageId: parts[3],
    id: parts[4],
  };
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
