import type { Random } from '@/lib/random';
import { BUILT_IN_MATERIALS, INTENTIONS, type Reflection, SHIFTS } from '@/models/layer';
import { INTENSITY_LEVELS, MAX_FEELING_COUNT } from '@/models/limits';
import { getPaperAspect, PAPER_FORMATS, PAPER_ORIENTATIONS } from '@/models/paper';
import type { SampleGuideInput, SampleLayer, SamplePage } from './sample-page';
import {
  COLORS,
  CUSTOM_MATERIALS,
  FEELING_GROUPS,
  NOTES,
  REFLECTIONS,
  TAGS,
  TITLES,
} from './vocabulary';

/** Pages beyond this count repeat the guides of earlier ones, which bounds the generation time. */
const TEMPLATE_COUNT = 150;
const LAYER_COUNTS = [1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 3];
const HOURS = [7, 8, 10, 13, 16, 18, 19, 20, 20, 21, 21, 22, 23];
const MATERIALS = [...BUILT_IN_MATERIALS, ...BUILT_IN_MATERIALS, ...CUSTOM_MATERIALS];
const MAX_DAYS_BETWEEN_PAGES = 2.4;
const MAX_DAYS_BETWEEN_LAYERS = 20;
/** Ten years, less the time that the earlier layers of a page may span. */
const MAX_DAYS_AGO = 3600;

/** The part of a page that determines its guides. */
type PageTemplate = { paperAspect: number; guideInputs: SampleGuideInput[] };

/** Returns from one to `maxCount` distinct items. */
function pickItems<Item>(random: Random, items: readonly Item[], maxCount: number): Item[] {
  const length = random.getInteger(1, maxCount);
  return [...new Set(Array.from({ length }, () => random.pickItem(items)))];
}

function pickFeelingIds(random: Random): string[] {
  return pickItems(random, random.pickItem(FEELING_GROUPS), MAX_FEELING_COUNT);
}

function createTemplate(random: Random): PageTemplate {
  const paperAspect = random.getBoolean(0.75)
    ? getPaperAspect('aSeries', 'portrait')
    : getPaperAspect(random.pickItem(PAPER_FORMATS), random.pickItem(PAPER_ORIENTATIONS));
  const guideInputs = Array.from({ length: random.pickItem(LAYER_COUNTS) }, () => ({
    seed: random.getInteger(0, 2 ** 32 - 1),
    feelingsBefore: pickFeelingIds(random),
    intensityBefore: random.pickItem(INTENSITY_LEVELS),
    intention: random.pickItem(INTENTIONS),
  }));
  return { paperAspect, guideInputs };
}

function createReflection(random: Random): Reflection {
  return {
    feelingsAfter: pickFeelingIds(random),
    intensityAfter: random.pickItem(INTENSITY_LEVELS),
    shift: random.pickItem(SHIFTS),
    reflection: random.getBoolean(0.6) ? random.pickItem(REFLECTIONS) : undefined,
    materials: pickItems(random, MATERIALS, 2),
    colors: pickItems(random, Object.values(COLORS), 4),
  };
}

function createLayer(random: Random, guideInput: SampleGuideInput, daysAgo: number): SampleLayer {
  return {
    ...guideInput,
    ...(random.getBoolean(0.85) && createReflection(random)),
    daysAgo,
    hour: random.pickItem(HOURS),
    tags: random.getBoolean(0.6) ? pickItems(random, TAGS, 3) : [],
    note: random.getBoolean(0.5) ? random.pickItem(NOTES) : undefined,
  };
}

function createPage(random: Random, template: PageTemplate, daysAgo: number): SamplePage {
  const daysBetweenLayers = random.getInteger(2, MAX_DAYS_BETWEEN_LAYERS);
  return {
    title: random.getBoolean(0.4) ? random.pickItem(TITLES) : undefined,
    paperAspect: template.paperAspect,
    layers: template.guideInputs
      .map((input, index) => createLayer(random, input, daysAgo + index * daysBetweenLayers))
      .reverse(),
  };
}

/** Returns pages that go back from `firstDaysAgo`, closer together the more of them there are. */
export function createRandomPages(
  random: Random,
  pageCount: number,
  firstDaysAgo: number,
): SamplePage[] {
  const templates = Array.from({ length: TEMPLATE_COUNT }, () => createTemplate(random));
  const daysPerPage = Math.min(MAX_DAYS_BETWEEN_PAGES, (MAX_DAYS_AGO - firstDaysAgo) / pageCount);

  return Array.from({ length: pageCount }, (_, index) => {
    const daysAgo = firstDaysAgo + Math.floor(random.getNumber(index, index + 1) * daysPerPage);
    return createPage(random, templates[index % TEMPLATE_COUNT], daysAgo);
  });
}
