import type { BuiltInFeelingId } from '@/models/feeling';
import { SWATCHES } from '@/models/swatches';

export type ExampleLayer = { feelingId: BuiltInFeelingId; seed: number; colors: string[] };

type WelcomeStep = { name: 'checkIn' | 'draw' | 'revisit'; layers: ExampleLayer[] };

function getSwatchColors(...ids: (typeof SWATCHES)[number]['id'][]): string[] {
  return SWATCHES.filter(({ id }) => ids.includes(id)).map(({ color }) => color);
}

const GUIDE_LAYER: ExampleLayer = { feelingId: 'restless', seed: 14, colors: [] };
const DRAWN_LAYER: ExampleLayer = { ...GUIDE_LAYER, colors: getSwatchColors('navy', 'yellow') };
const ADDED_LAYER: ExampleLayer = {
  feelingId: 'joyful',
  seed: 3,
  colors: getSwatchColors('red', 'pink'),
};

export const WELCOME_STEPS: WelcomeStep[] = [
  { name: 'checkIn', layers: [GUIDE_LAYER] },
  { name: 'draw', layers: [DRAWN_LAYER] },
  { name: 'revisit', layers: [DRAWN_LAYER, ADDED_LAYER] },
];
