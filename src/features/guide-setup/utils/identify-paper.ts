import { getPaperAspect, PAPER_FORMATS, type PaperOrientation } from '@/models/paper';
import type { Settings } from '@/models/settings';

export type Paper = Pick<Settings, 'paperFormat' | 'paperOrientation'>;

/** The inverse of `getPaperAspect`. An aspect that no format has counts as A-series. */
export function identifyPaper(
  paperAspect: number,
  squareOrientation: PaperOrientation = 'portrait',
): Paper {
  if (paperAspect === 1) return { paperFormat: 'square', paperOrientation: squareOrientation };
  const paperOrientation = paperAspect > 1 ? 'landscape' : 'portrait';
  const paperFormat = PAPER_FORMATS.find(
    (format) => getPaperAspect(format, paperOrientation) === paperAspect,
  );
  return { paperFormat: paperFormat ?? 'aSeries', paperOrientation };
}
