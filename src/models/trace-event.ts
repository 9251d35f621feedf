import { z } from 'zod';
import { unitIntervalSchema } from './fields';
import { transformSchema } from './geometry';
import { MAX_EVENT_COUNT } from './limits';

function createEventSchema<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  payloadShape: Shape,
) {
  return z.object({ t: z.int().min(0), type: z.literal(type), payload: z.object(payloadShape) });
}

/**
 * `t` is in milliseconds since the Canvas first opened, and payloads hold absolute values.
 * An event's id is its index in the log, and its layer is the one that the log is stored under.
 */
const traceEventSchema = z.discriminatedUnion('type', [
  createEventSchema('create', { opacity: unitIntervalSchema }),
  createEventSchema('move', transformSchema.shape),
  createEventSchema('scale', transformSchema.shape),
  createEventSchema('rotate', transformSchema.shape),
  createEventSchema('mirror', { mirrored: z.boolean() }),
  createEventSchema('hide', {}),
  createEventSchema('show', { visibleElementCount: z.int().min(1).nullable() }),
  createEventSchema('lock', { locked: z.boolean() }),
  createEventSchema('opacity', { opacity: unitIntervalSchema }),
  createEventSchema('pause', { reason: z.enum(['user', 'background']) }),
  createEventSchema('resume', {}),
  createEventSchema('marker', {}),
]);
export type TraceEvent = z.infer<typeof traceEventSchema>;
export type TraceEventType = TraceEvent['type'];

type WithoutTime<Event> = Event extends TraceEvent ? Omit<Event, 't'> : never;
/** An event that has not been given its time yet. */
export type TraceAction = WithoutTime<TraceEvent>;

/** The events that carry a whole `Transform`. The type names the part that changed most. */
export const TRANSFORM_EVENT_TYPES = ['move', 'scale', 'rotate'] as const;
export type TransformEventType = (typeof TRANSFORM_EVENT_TYPES)[number];

/** The events that a drag produces in series. Within a group, each event overrides the last. */
export const CONTINUOUS_EVENT_GROUPS: readonly (readonly TraceEventType[])[] = [
  TRANSFORM_EVENT_TYPES,
  ['opacity'],
];

/** The order of each payload's fields above is part of the stored format. */
const PAYLOAD_FIELD_NAMES = new Map<string, string[]>(
  traceEventSchema.options.map(({ shape }) => [shape.type.value, Object.keys(shape.payload.shape)]),
);

/** The stored form of an event: `[t, type, ...payload values]`. */
const eventRowSchema = z.tuple([z.number(), z.string()], z.unknown());
type EventRow = z.infer<typeof eventRowSchema>;

function encodeEvent({ t, type, payload }: TraceEvent): EventRow {
  const payloadValues: Record<string, unknown> = payload;
  const fieldNames = PAYLOAD_FIELD_NAMES.get(type) ?? [];
  return [t, type, ...fieldNames.map((fieldName) => payloadValues[fieldName])];
}

function decodeEvent([t, type, ...values]: EventRow): unknown {
  const fieldNames = PAYLOAD_FIELD_NAMES.get(type) ?? [];
  const payload = Object.fromEntries(fieldNames.map((name, index) => [name, values[index]]));
  return { t, type, payload };
}

export function encodeEventLog(events: readonly TraceEvent[]): EventRow[] {
  return events.map(encodeEvent);
}

/** Parses the output of `encodeEventLog` back into events. */
export const encodedEventLogSchema = z
  .array(eventRowSchema.transform(decodeEvent).pipe(traceEventSchema))
  .max(MAX_EVENT_COUNT);
