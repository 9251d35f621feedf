import type { CameraService } from '@/services/camera/camera';
import type { FrameLoopServices } from '@/services/camera/frame-loop';
import { createPaperTracker } from '@/services/camera/paper-tracker';
import { getSheetRemovalOffset } from './scene/motion';
import type { Scene } from './scene/scene-renderer';
import { createScriptedCamera } from './scripted-camera';
import { type ScriptedPose, TILTED_SHEET_CORNERS } from './scripted-tracker';
import { createSimulatedPermission, type SimulatedPermissionOptions } from './simulated-permission';
import { SimulatedPreview } from './simulated-preview';

type Simulation = Partial<Scene> & SimulatedPermissionOptions;

const DEFAULT_SCENE: Scene = {
  paperColors: { lit: '#faf6ec', shaded: '#e9e2d2' },
  hasHand: true,
  getSheetOffset: () => ({ x: 0, y: 0 }),
};

const SIMULATIONS = new Map<string, Simulation>([
  ['desk', {}],
  ['toned', { paperColors: { lit: '#cdb893', shaded: '#b9a27c' } }],
  ['black', { paperColors: { lit: '#26262a', shaded: '#151517' } }],
  ['no-sheet', { hasHand: false, getSheetOffset: () => null }],
  ['sheet-removed', { hasHand: false, getSheetOffset: getSheetRemovalOffset }],
  ['denied', { permissionAfterRequest: 'denied' }],
  ['blocked', { permission: 'blocked' }],
]);

const SCRIPTED_SCENARIO = 'scripted';
const ALL_STATUSES_SCRIPT: ScriptedPose[] = [
  { atMs: 0, corners: TILTED_SHEET_CORNERS, status: 'tracking' },
  { atMs: 3000, corners: TILTED_SHEET_CORNERS, status: 'unstable' },
  { atMs: 6000, corners: null, status: 'lost' },
  { atMs: 12_000, corners: TILTED_SHEET_CORNERS, status: 'tracking' },
];

/** `scenario` is the value of the `camera` query parameter. */
export function createPreviewCamera({
  scenario,
  ...services
}: FrameLoopServices & { scenario: string | null }): CameraService {
  if (scenario === SCRIPTED_SCENARIO) return createScriptedCamera({ script: ALL_STATUSES_SCRIPT });

  const simulation = SIMULATIONS.get(scenario || 'desk');
  if (!simulation) {
    const names = [...SIMULATIONS.keys(), SCRIPTED_SCENARIO].join(', ');
    throw new RangeError(`camera scenario must be one of ${names}, received "${scenario}"`);
  }
  const scene = { ...DEFAULT_SCENE, ...simulation };

  return {
    ...createSimulatedPermission(simulation),
    canLockFocus: true,
    createPaperTracker: ({ onPose }) => createPaperTracker(services.clock, onPose),
    // biome-ignore lint/correctness/noComponentHookFactories: a service is created once, outside React
    Preview: (props) => <SimulatedPreview {...props} {...services} scene={scene} />,
  };
}
