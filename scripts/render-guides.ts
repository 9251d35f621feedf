// Usage: npm run render-guides -- [SHEET...] [--feeling ID] [--seed NUMBER]
// Writes contact sheets of generated guides to output/guides/SHEET.png.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { type GuideInput, generateGuide } from '@/lib/guide/generate-guide';
import { formatGuideSvg } from '@/lib/guide/guide-svg';
import { BUILT_IN_FEELING_IDS } from '@/models/feeling';
import { INTENTIONS } from '@/models/layer';
import { getPaperAspect, PAPER_FORMATS, PAPER_ORIENTATIONS } from '@/models/paper';

type ContactSheet = { columnCount: number; inputs: GuideInput[] };

const OUTPUT_DIRECTORY = 'output/guides';
const INTENSITIES = [1, 2, 3, 4, 5];
const PAPER_WIDTH_PX = 260;
const GAP_PX = 12;
const LABEL_HEIGHT_PX = 16;

const { values: options, positionals: requestedNames } = parseArgs({
  allowPositionals: true,
  options: {
    feeling: { type: 'string', default: 'calm' },
    seed: { type: 'string', default: '1' },
  },
});

function createInput(seedOffset: number, overrides: Partial<GuideInput>): GuideInput {
  return {
    seed: Number(options.seed) + seedOffset,
    feelingIds: [options.feeling],
    customFeelings: [],
    intensity: 3,
    intention: 'leaveTrace',
    paperAspect: getPaperAspect('aSeries', 'portrait'),
    ...overrides,
  };
}

function createFeelingInputs(overrides: Partial<GuideInput>): GuideInput[] {
  return BUILT_IN_FEELING_IDS.map((feelingId, index) =>
    createInput(index, { feelingIds: [feelingId], ...overrides }),
  );
}

function createContactSheets(): Record<string, ContactSheet> {
  const columnCount = BUILT_IN_FEELING_IDS.length;
  const paperAspects = new Set(
    PAPER_FORMATS.flatMap((format) =>
      PAPER_ORIENTATIONS.map((orientation) => getPaperAspect(format, orientation)),
    ),
  );
  const intentionSheets = INTENTIONS.map((intention) => {
    const inputs = INTENSITIES.flatMap((intensity) =>
      createFeelingInputs({ intention, intensity }),
    );
    return [intention, { columnCount, inputs }];
  });
  return {
    feelings: { columnCount: 6, inputs: createFeelingInputs({}) },
    seeds: {
      columnCount: 10,
      inputs: Array.from({ length: 30 }, (_, index) => createInput(index, {})),
    },
    papers: {
      columnCount,
      inputs: [...paperAspects].flatMap((paperAspect) => createFeelingInputs({ paperAspect })),
    },
    ...Object.fromEntries(intentionSheets),
  };
}

function formatCell(input: GuideInput, x: number, y: number): string {
  const height = PAPER_WIDTH_PX / input.paperAspect;
  const guideSvg = formatGuideSvg(generateGuide(input).geometry, input.paperAspect, '#2B2A33');
  return `<g transform="translate(${x} ${y})">
    <rect width="${PAPER_WIDTH_PX}" height="${height}" rx="4" fill="#F6F1E7"/>
    <svg width="${PAPER_WIDTH_PX}" height="${height}">${guideSvg}</svg>
    <text y="${height + LABEL_HEIGHT_PX}" font-family="monospace" font-size="13" fill="white">${input.feelingIds} · ${input.intensity} · seed ${input.seed}</text>
  </g>`;
}

function formatContactSheet({ columnCount, inputs }: ContactSheet): string {
  const paperHeights = inputs.map((input) => PAPER_WIDTH_PX / input.paperAspect);
  const cellWidth = PAPER_WIDTH_PX + GAP_PX;
  const cellHeight = Math.ceil(Math.max(...paperHeights)) + LABEL_HEIGHT_PX + GAP_PX;
  const cells = inputs.map((input, index) =>
    formatCell(
      input,
      GAP_PX + (index % columnCount) * cellWidth,
      GAP_PX + Math.floor(index / columnCount) * cellHeight,
    ),
  );
  const width = GAP_PX + columnCount * cellWidth;
  const height = GAP_PX + Math.ceil(inputs.length / columnCount) * cellHeight;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${cells.join('')}</svg>`;
}

async function renderContactSheets(): Promise<void> {
  const sheets = createContactSheets();
  const availableNames = Object.keys(sheets);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const name of requestedNames.length > 0 ? requestedNames : availableNames) {
    if (!availableNames.includes(name)) {
      throw new RangeError(`SHEET must be one of ${availableNames.join(', ')}, received ${name}`);
    }
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
    await sharp(Buffer.from(formatContactSheet(sheets[name])))
      .flatten({ background: '#6B6B70' })
      .toFile(outputPath);
    console.log(outputPath);
  }
}

renderContactSheets();
