import { getLabelKey } from '@/lib/labels';
import { getLocalDate } from '@/lib/local-date';
import { foldText } from '@/lib/search/fold-text';
import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';

/** Supplies the text that a page shows in `language` but does not store. */
export type SearchLabels = {
  language: string;
  formatDefaultTitle(date: Date): string;
  getMaterialLabel(material: string): string;
};

/** What the search and the filters know of one layer. */
export type SearchDocument = {
  layerId: string;
  /** The folded text of the layer, and of its page's title. */
  text: string;
  /** The `text` of each layer of the page. */
  pageTexts: readonly string[];
  feelingIds: readonly string[];
  tags: readonly string[];
  tagKeys: readonly string[];
  intention: Layer['intention'];
};

export type SearchIndex = { documentsByLayerId: ReadonlyMap<string, SearchDocument> };

/** Returns a layer's searchable fields, as an excerpt shows them. */
export function listLayerTexts(
  layer: Layer,
  getMaterialLabel: SearchLabels['getMaterialLabel'],
): string[] {
  return [
    layer.note ?? '',
    layer.reflection ?? '',
    layer.tags.map((tag) => `#${tag}`).join(' '),
    layer.materials.map(getMaterialLabel).join(' · '),
  ];
}

export function createPageDocuments(
  page: Page,
  layers: readonly Layer[],
  { formatDefaultTitle, getMaterialLabel }: SearchLabels,
): SearchDocument[] {
  const title = page.title ?? formatDefaultTitle(getLocalDate(page));
  const pageTexts = layers.map((layer) =>
    foldText([title, ...listLayerTexts(layer, getMaterialLabel)].join('\n')),
  );

  return layers.map((layer, index) => ({
    layerId: layer.id,
    text: pageTexts[index],
    pageTexts,
    feelingIds: layer.feelingsBefore.concat(layer.feelingsAfter),
    tags: layer.tags,
    tagKeys: layer.tags.map(getLabelKey),
    intention: layer.intention,
  }));
}
