import { formatGuideSvg } from '@/lib/guide/guide-svg';
import type { GuideGeometry } from '@/models/guide-geometry';
import type { PageSize } from '@/services/printer';
import { identifyPaper } from './identify-paper';

const A4_SIZE: PageSize = { widthPt: 595, heightPt: 842 };
const LETTER_SIZE: PageSize = { widthPt: 612, heightPt: 792 };
/** The regions whose printers usually hold Letter paper. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** A 28% tint, which is light enough to disappear under a pencil line. */
const PRINT_COLOR = '#B8B8B8';
/** Gives regions a 10% tint. Printers can drop a tint of 5% or less. */
const PRINT_REGION_OPACITY = 0.35;
/** Content of the full page height can round up to a second page. Only empty margin is clipped. */
const CONTENT_HEIGHT_PERCENT = 98;

function selectPageSize(paperAspect: number, regionCode: string | null): PageSize {
  const { paperFormat, paperOrientation } = identifyPaper(paperAspect);
  if (paperFormat === 'square') {
    return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_SIZE : A4_SIZE;
  }
  const size = paperFormat === 'letter' ? LETTER_SIZE : A4_SIZE;
  return paperOrientation === 'portrait'
    ? size
    : { widthPt: size.heightPt, heightPt: size.widthPt };
}

/**
 * Returns one page that holds a faint guide at the page's full width, and no text. A square guide
 * is at the top of the usual page in `regionCode`, above a line to cut along.
 */
export function createPrintDocument(
  geometry: GuideGeometry,
  paperAspect: number,
  regionCode: string | null,
): { html: string; pageSize: PageSize } {
  const pageSize = selectPageSize(paperAspect, regionCode);
  const { widthPt, heightPt } = pageSize;
  // Lengths are relative to the page's width, because web views scale absolute units in print.
  const heightPercentOfWidth = (CONTENT_HEIGHT_PERCENT * heightPt) / widthPt;
  const cutLine = paperAspect === 1 ? '<hr>' : '';
  const svg = formatGuideSvg(geometry, paperAspect, PRINT_COLOR, PRINT_REGION_OPACITY);

  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<style>
@page { size: ${widthPt}pt ${heightPt}pt; margin: 0 }
body { margin: 0 }
main { height: 0; padding-bottom: ${heightPercentOfWidth.toFixed(2)}%; overflow: hidden }
svg { display: block; width: 100% }
hr { margin: 0; border: 0; border-top: 1px dashed ${PRINT_COLOR} }
</style>
</head>
<body><main>${svg}${cutLine}</main></body>
</html>`;
  return { html, pageSize };
}
