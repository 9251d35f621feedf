export const PAPER_FORMATS = ['aSeries', 'letter', 'square'] as const;
export type PaperFormat = (typeof PAPER_FORMATS)[number];

export const PAPER_ORIENTATIONS = ['portrait', 'landscape'] as const;
export type PaperOrientation = (typeof PAPER_ORIENTATIONS)[number];

const PORTRAIT_ASPECTS: Record<PaperFormat, number> = {
  aSeries: 210 / 297,
  letter: 8.5 / 11,
  square: 1,
};

/** Returns width ÷ height. */
export function getPaperAspect(format: PaperFormat, orientation: PaperOrientation): number {
  const portraitAspect = PORTRAIT_ASPECTS[format];
  return orientation === 'portrait' ? portraitAspect : 1 / portraitAspect;
}
