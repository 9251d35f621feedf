import type { Layer } from '@/models/layer';
import type { Settings } from '@/models/settings';

const MIN_OFFER_PAGE_COUNT = 20;

type DatedLayer = Pick<Layer, 'pageId' | 'createdAt'>;
type ExportHistory = Pick<Settings, 'lastExportedAt' | 'exportOfferDismissedAt'>;

/**
 * Returns whether 20 pages have gained a layer since both the last export and the last dismissal.
 * `layers` must be newest first.
 */
export function shouldOfferExport(
  layers: readonly DatedLayer[],
  { lastExportedAt = '', exportOfferDismissedAt = '' }: ExportHistory,
): boolean {
  const pageIds = new Set<string>();
  for (const { pageId, createdAt } of layers) {
    if (createdAt <= lastExportedAt || createdAt <= exportOfferDismissedAt) return false;
    pageIds.add(pageId);
    if (pageIds.size === MIN_OFFER_PAGE_COUNT) return true;
  }
  return false;
}
