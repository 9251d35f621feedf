import { z } from 'zod';
import { guideParamsSchema } from './guide';
import { guideGeometrySchema } from './guide-geometry';
import { layerSchema } from './layer';
import { type Page, pageSchema } from './page';
import { FORMAT_VERSION, type LayerRecords } from './records';
import { encodedEventLogSchema, encodeEventLog } from './trace-event';

/** A page with every record of its layers: one file of an export, and a page's recovery file. */
export type PageDocument = { page: Page; layers: LayerRecords[] };

function hasConsistentIds({ page, layers }: PageDocument): boolean {
  return layers.every(
    ({ layer, guideParams }) => layer.pageId === page.id && guideParams.layerId === layer.id,
  );
}

export const pageDocumentSchema: z.ZodType<PageDocument> = z
  .object({
    formatVersion: z.literal(FORMAT_VERSION),
    page: pageSchema,
    layers: z
      .array(
        z.object({
          layer: layerSchema,
          guideParams: guideParamsSchema,
          geometry: guideGeometrySchema,
          events: encodedEventLogSchema,
        }),
      )
      .min(1),
  })
  .transform(({ page, layers }) => ({ page, layers }))
  .refine(hasConsistentIds, { error: 'each pageId and layerId must name the enclosing record' });

export function serializePageDocument({ page, layers }: PageDocument): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    page,
    layers: layers.map((records) => ({ ...records, events: encodeEventLog(records.events) })),
  });
}
