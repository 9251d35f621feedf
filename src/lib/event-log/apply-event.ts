import { type GuideState, INITIAL_GUIDE_STATE } from '@/models/guide';
import type { TraceAction } from '@/models/trace-event';

/** Returns the guide's state after `event`. */
export function applyEvent(state: GuideState, event: TraceAction): GuideState {
  switch (event.type) {
    case 'create':
      return { ...INITIAL_GUIDE_STATE, ...event.payload };
    case 'move':
    case 'scale':
    case 'rotate':
    case 'mirror':
      return { ...state, transform: { ...state.transform, ...event.payload } };
    case 'hide':
      return { ...state, hidden: true };
    case 'show':
      return { ...state, hidden: false, ...event.payload };
    case 'lock':
    case 'opacity':
      return { ...state, ...event.payload };
    case 'pause':
    case 'resume':
    case 'marker':
      return state;
  }
}

export function areGuideStatesEqual(first: GuideState, second: GuideState): boolean {
  return (
    first.transform.tx === second.transform.tx &&
    first.transform.ty === second.transform.ty &&
    first.transform.scale === second.transform.scale &&
    first.transform.rotation === second.transform.rotation &&
    first.transform.mirrored === second.transform.mirrored &&
    first.opacity === second.opacity &&
    first.locked === second.locked &&
    first.hidden === second.hidden &&
    first.visibleElementCount === second.visibleElementCount
  );
}
