import { generateGuide } from '@/lib/guide/generate-guide';
import type { CustomFeeling } from '@/models/feeling';
import { IDENTITY_TRANSFORM } from '@/models/geometry';
import { INITIAL_GUIDE_STATE } from '@/models/guide';
import type { CheckIn, Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import { getPaperAspect } from '@/models/paper';
import type { Draft } from '@/models/records';
import type { Settings } from '@/models/settings';
import type { RecordServices } from '@/services/services';

function createRecordMetadata({ clock, createId }: RecordServices) {
  const timestamp = clock.getTimestamp();
  return {
    id: createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
  };
}

/** The first eight hexadecimal digits of a random UUID are 32 random bits. */
export function createSeed({ createId }: RecordServices): number {
  return Number.parseInt(createId().slice(0, 8), 16);
}

export function createPage(services: RecordServices, settings: Settings): Page {
  return {
    ...createRecordMetadata(services),
    paperAspect: getPaperAspect(settings.paperFormat, settings.paperOrientation),
  };
}

export function createDraftLayer(
  services: RecordServices,
  settings: Settings,
  fields: CheckIn & Pick<Layer, 'pageId' | 'index'>,
): Layer {
  return {
    ...createRecordMetadata(services),
    ...fields,
    feelingsAfter: [],
    shift: 'none',
    materials: [],
    colors: [],
    mode: settings.defaultMode,
    alignTransform: IDENTITY_TRANSFORM,
    isVisible: true,
    status: 'draft',
    draftStep: 'guideSetup',
    isTimerEnabled: settings.isTimerEnabledByDefault,
  };
}

/** Returns a draft with a newly generated guide and no events. */
export function generateDraft(
  page: Page,
  layer: Layer,
  seed: number,
  customFeelings: readonly CustomFeeling[],
): Draft {
  const { geometry, elements, density, curvature } = generateGuide({
    seed,
    feelingIds: layer.feelingsBefore,
    customFeelings,
    intensity: layer.intensityBefore,
    intention: layer.intention,
    paperAspect: page.paperAspect,
  });
  const guideParams = { layerId: layer.id, seed, elements, density, curvature };
  return {
    page,
    layer,
    guideParams: { ...guideParams, ...INITIAL_GUIDE_STATE },
    geometry,
    events: [],
  };
}

export function completeLayer(layer: Layer): Layer {
  const {
    draftStep,
    isTimerEnabled,
    manualCorners,
    isStaticOfferDismissed,
    overlayOpacity,
    draftText,
    ...permanentFields
  } = layer;
  return { ...permanentFields, status: 'complete' };
}
