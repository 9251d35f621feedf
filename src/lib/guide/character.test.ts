import { z } from 'zod';
import builtInFeelings from '@/models/data/feelings.json';
import { unitIntervalSchema } from '@/models/fields';
import { ELEMENT_TYPES } from '@/models/guide';
import { blendCharacters } from './character';
import { FLOW_FIELD_NAMES } from './layout/flow-fields';
import { MOTIF_NAMES, MOTIFS } from './motifs/motif-catalog';

const characterSchema = z.strictObject({
  elementMix: z.partialRecord(z.enum(ELEMENT_TYPES), z.number().positive()),
  dominantMotifs: z.array(z.enum(MOTIF_NAMES)).min(4),
  supportMotifs: z.array(z.enum(MOTIF_NAMES)),
  compositions: z.array(z.enum(FLOW_FIELD_NAMES)).min(2),
  directionsDegrees: z.array(z.number().min(-180).max(180)).min(1),
  curvature: unitIntervalSchema,
  rhythm: unitIntervalSchema,
  irregularity: unitIntervalSchema,
  weight: unitIntervalSchema,
  size: unitIntervalSchema,
  spacing: unitIntervalSchema,
  verticalBias: z.number().min(-1).max(1),
});

function getMotifTypes(motifNames) {
  return new Set(motifNames.map((name) => MOTIFS[name].type));
}

describe.each(Object.entries(builtInFeelings))('%s', (_feelingId, character) => {
  it('has known names and values in range', () => {
    expect(characterSchema.safeParse(character).error).toBeUndefined();
  });

  it('has supporting motifs for exactly the types in its mix', () => {
    expect(getMotifTypes(character.supportMotifs)).toEqual(
      new Set(Object.keys(character.elementMix)),
    );
  });

  it('takes its dominant motifs from the types in its mix', () => {
    expect(Object.keys(character.elementMix)).toEqual(
      expect.arrayContaining([...getMotifTypes(character.dominantMotifs)]),
    );
  });
});

it('gives each of the 18 feelings its own set of dominant motifs', () => {
  const motifSets = Object.values(builtInFeelings).map(({ dominantMotifs }) =>
    [...dominantMotifs].sort().join(),
  );

  expect(new Set(motifSets).size).toBe(18);
});

it.each(ELEMENT_TYPES)('has at least three %s motifs', (type) => {
  expect(
    Object.values(MOTIFS).filter((motif) => motif.type === type).length,
  ).toBeGreaterThanOrEqual(3);
});

it('gives two feelings equal shares of the blended mix', () => {
  const customFeelings = [
    { id: 'first', elements: ['line'] },
    { id: 'second', elements: ['line', 'dots'] },
  ];

  expect(blendCharacters(['first', 'second'], customFeelings).elementMix).toEqual({
    line: 0.75,
    loop: 0,
    wave: 0,
    dots: 0.25,
    region: 0,
    openPath: 0,
  });
});

it('averages the numbers of two feelings', () => {
  expect(blendCharacters(['calm', 'angry'], []).rhythm).toBe(0.5);
});

it('treats an unknown id as a custom feeling with every element', () => {
  expect(blendCharacters(['unknown'], [])).toEqual(
    blendCharacters(['custom'], [{ id: 'custom', elements: ELEMENT_TYPES }]),
  );
});
