import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { openDatabase } from '@/db/database';
import { type GeneratedGuide, type GuideInput, generateGuide } from '@/lib/guide/generate-guide';
import { getLocalDate } from '@/lib/local-date';
import { createRandom } from '@/lib/random';
import { IDENTITY_TRANSFORM } from '@/models/geometry';
import { CANVAS_MODES, type Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import type { LayerRecords } from '@/models/records';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';
import { FEATURED_PAGES } from './featured-pages';
import { createRandomPages } from './random-pages';
import { createSampleDrawing } from './sample-drawing';
import type { SampleLayer, SamplePage } from './sample-page';

const JOURNAL_SEED = 7;
const MIN_LAYER_AGE_MS = 20 * millisecondsInMinute;

const DEFAULT_LAYER_FIELDS = {
  tags: [],
  feelingsAfter: [],
  shift: 'none',
  materials: [],
  colors: [],
  alignTransform: IDENTITY_TRANSFORM,
  isVisible: true,
  status: 'complete',
} satisfies Partial<Layer>;

const DRAFT_LAYER_FIELDS = {
  status: 'draft',
  draftStep: 'canvas',
  mode: 'static',
  isTimerEnabled: true,
} satisfies Partial<Layer>;

type StorageServices = Pick<Services, 'keyValueStore' | 'fileStore' | 'clock' | 'createId'>;

const guidesByInput = new Map<string, GeneratedGuide>();

function getCachedGuide(input: GuideInput): GeneratedGuide {
  const key = JSON.stringify(input);
  const guide = guidesByInput.get(key) ?? generateGuide(input);
  guidesByInput.set(key, guide);
  return guide;
}

function listSamplePages(pageCount: number): SamplePage[] {
  const featuredPages = FEATURED_PAGES.slice(0, pageCount);
  const featuredLayers = FEATURED_PAGES.flatMap((page) => page.layers);
  const firstDaysAgo = Math.max(...featuredLayers.map((layer) => layer.daysAgo)) + 1;
  const randomPageCount = pageCount - featuredPages.length;
  return featuredPages.concat(
    createRandomPages(createRandom(JOURNAL_SEED), randomPageCount, firstDaysAgo),
  );
}

/** Returns the time fields of a record made at the layer's day and hour, never in the future. */
function getTimeFields(clock: Clock, { daysAgo, hour, seed }: SampleLayer) {
  const now = { createdAt: clock.getTimestamp(), utcOffsetMinutes: clock.getUtcOffsetMinutes() };
  const midnightMs =
    startOfDay(getLocalDate(now)).getTime() - now.utcOffsetMinutes * millisecondsInMinute;
  const timeOfDayMs = createRandom(seed).getNumber(hour, hour + 1) * millisecondsInHour;
  const createdAtMs = midnightMs - daysAgo * millisecondsInDay + timeOfDayMs;
  const latestMs = Date.parse(now.createdAt) - MIN_LAYER_AGE_MS;
  const createdAt = new Date(Math.min(createdAtMs, latestMs)).toISOString();
  return { createdAt, updatedAt: createdAt, utcOffsetMinutes: now.utcOffsetMinutes };
}

function createLayerRecords(
  { clock, createId }: StorageServices,
  page: Page,
  sampleLayer: SampleLayer,
  index: number,
): LayerRecords {
  const { daysAgo, hour, isDraft, seed, ...enteredFields } = sampleLayer;
  const random = createRandom(seed + daysAgo);
  const { events, guideState, durationSec } = createSampleDrawing(random);
  const layer: Layer = {
    id: createId(),
    pageId: page.id,
    index,
    durationSec,
    mode: random.pickItem(CANVAS_MODES),
    ...getTimeFields(clock, sampleLayer),
    ...DEFAULT_LAYER_FIELDS,
    ...enteredFields,
    ...(isDraft && DRAFT_LAYER_FIELDS),
  };
  const { geometry, ...generatedParams } = getCachedGuide({
    seed,
    feelingIds: layer.feelingsBefore,
    customFeelings: [],
    intensity: layer.intensityBefore,
    intention: layer.intention,
    paperAspect: page.paperAspect,
  });
  const guideParams = { layerId: layer.id, seed, ...generatedParams, ...guideState };
  return { layer, guideParams, geometry, events };
}

/**
 * Stores `pageCount` pages that go back at most ten years from today. The newest is a draft, and
 * only ids and dates differ between runs. Call this before the app opens the database.
 */
export function storeSampleJournal(services: StorageServices, pageCount: number): void {
  if (!Number.isInteger(pageCount) || pageCount < 0) {
    throw new RangeError(`pageCount must be a non-negative integer, received ${pageCount}`);
  }
  const { journalWriter } = openDatabase(services);

  for (const { layers, ...pageFields } of listSamplePages(pageCount)) {
    const page = {
      id: services.createId(),
      ...getTimeFields(services.clock, layers[0]),
      ...pageFields,
    };
    journalWriter.writePageDocument({
      page,
      layers: layers.map((layer, index) => createLayerRecords(services, page, layer, index)),
    });
  }
}
