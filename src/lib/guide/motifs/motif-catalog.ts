import type { ElementType } from '@/models/guide';
import { DOTS_MOTIFS } from './dots-motifs';
import { LINE_MOTIFS } from './line-motifs';
import { LOOP_MOTIFS } from './loop-motifs';
import type { Motif } from './motif';
import { OPEN_PATH_MOTIFS } from './open-path-motifs';
import { REGION_MOTIFS } from './region-motifs';
import { ROUND_LOOP_MOTIFS } from './round-loop-motifs';
import { WAVE_MOTIFS } from './wave-motifs';

export const MOTIFS = {
  ...LINE_MOTIFS,
  ...LOOP_MOTIFS,
  ...ROUND_LOOP_MOTIFS,
  ...WAVE_MOTIFS,
  ...DOTS_MOTIFS,
  ...REGION_MOTIFS,
  ...OPEN_PATH_MOTIFS,
};

export type MotifName = keyof typeof MOTIFS;

export const MOTIF_NAMES = Object.keys(MOTIFS) as MotifName[];

/** The motif of each type that fits the narrowest gap. */
export const NARROW_MOTIFS: Record<ElementType, Motif> = {
  line: MOTIFS.dashes,
  loop: MOTIFS.curl,
  wave: MOTIFS.undulation,
  dots: MOTIFS.trail,
  region: MOTIFS.pebble,
  openPath: MOTIFS.outline,
};

/** A motif of each type that fills a broad cell. */
export const BROAD_MOTIFS: Record<ElementType, Motif> = {
  line: MOTIFS.fan,
  loop: MOTIFS.rings,
  wave: MOTIFS.swell,
  dots: MOTIFS.spray,
  region: MOTIFS.pebble,
  openPath: MOTIFS.ribbon,
};
