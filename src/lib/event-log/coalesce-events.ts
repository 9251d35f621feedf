import { INITIAL_GUIDE_STATE } from '@/models/guide';
import { MAX_EVENT_COUNT } from '@/models/limits';
import {
  CONTINUOUS_EVENT_GROUPS,
  type TraceEvent,
  type TraceEventType,
} from '@/models/trace-event';
import { applyEvent, areGuideStatesEqual } from './apply-event';

/** Coalescing frees a tenth of the log, so it runs once per 500 events and not on each one. */
const COALESCED_EVENT_COUNT = MAX_EVENT_COUNT * 0.9;

/** Events whose removal changes the replay for `durationMs`, and never its final state. */
type Removal = { events: TraceEvent[]; durationMs: number };

type CoalescingStage = {
  /** `findRemovals` receives the events of one group at a time. */
  groups: readonly (readonly TraceEventType[])[];
  findRemovals(groupEvents: TraceEvent[]): Removal[];
  targetCount: number;
};

/** Pairs neighbours and removes the earlier of each pair, which halves a gesture's event rate. */
function findOverriddenEvents(events: TraceEvent[]): Removal[] {
  const removals: Removal[] = [];
  for (let index = 0; index + 1 < events.length; index += 2) {
    removals.push({ events: [events[index]], durationMs: events[index + 1].t - events[index].t });
  }
  return removals;
}

function findCancellingPairs(events: TraceEvent[]): Removal[] {
  const removals: Removal[] = [];
  let state = INITIAL_GUIDE_STATE;
  let index = 0;
  while (index + 1 < events.length) {
    const pair = events.slice(index, index + 2);
    if (areGuideStatesEqual(state, pair.reduce(applyEvent, state))) {
      removals.push({ events: pair, durationMs: pair[1].t - pair[0].t });
      index += 2;
    } else {
      state = applyEvent(state, pair[0]);
      index += 1;
    }
  }
  return removals;
}

/** A stage removes events only when the stages before it have none left to remove. */
const COALESCING_STAGES: CoalescingStage[] = [
  {
    groups: CONTINUOUS_EVENT_GROUPS,
    findRemovals: findOverriddenEvents,
    targetCount: COALESCED_EVENT_COUNT,
  },
  {
    groups: [['mirror'], ['lock'], ['hide', 'show'], ['pause', 'resume']],
    findRemovals: findCancellingPairs,
    targetCount: COALESCED_EVENT_COUNT,
  },
  // A `show` that changes the visible element count cancels nothing, but overrides the last one.
  {
    groups: [['show'], ['hide']],
    findRemovals: findOverriddenEvents,
    targetCount: COALESCED_EVENT_COUNT,
  },
  { groups: [['marker']], findRemovals: findOverriddenEvents, targetCount: MAX_EVENT_COUNT },
];

/** Applies the stage's shortest removals until the log has at most `targetCount` events. */
function applyStage(events: readonly TraceEvent[], stage: CoalescingStage): readonly TraceEvent[] {
  const excessCount = events.length - stage.targetCount;
  if (excessCount <= 0) return events;

  const removals = stage.groups
    .flatMap((types) => stage.findRemovals(events.filter(({ type }) => types.includes(type))))
    .sort((first, second) => first.durationMs - second.durationMs);
  if (removals.length === 0) return events;

  const removedEvents = new Set<TraceEvent>();
  for (const removal of removals) {
    if (removedEvents.size >= excessCount) break;
    for (const event of removal.events) removedEvents.add(event);
  }
  const remainingEvents = events.filter((event) => !removedEvents.has(event));
  return applyStage(remainingEvents, stage);
}

/** Shortens a log that exceeds the cap. The result replays to the same final state. */
export function coalesceEvents(events: readonly TraceEvent[]): readonly TraceEvent[] {
  return COALESCING_STAGES.reduce(applyStage, events);
}
