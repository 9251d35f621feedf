import type { GuideParams } from './guide';
import type { GuideGeometry } from './guide-geometry';
import type { Layer } from './layer';
import type { Page } from './page';
import type { TraceEvent } from './trace-event';

/** Version of the stored records, the recovery files and the export archive. */
export const FORMAT_VERSION = 1;

/** Every record of one layer. */
export type LayerRecords = {
  layer: Layer;
  guideParams: GuideParams;
  geometry: GuideGeometry;
  events: readonly TraceEvent[];
};

/** A layer being made, with the page that it belongs to. */
export type Draft = LayerRecords & { page: Page };
