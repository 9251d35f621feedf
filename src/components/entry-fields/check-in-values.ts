import { mergeLabels, parseTags } from '@/lib/labels';
import { type CheckIn, checkInSchema } from '@/models/layer';
import { normalizeOptionalText } from '@/models/text';

/** A check-in as the form holds it: possibly incomplete, and with text as typed. */
export type CheckInValues = Pick<CheckIn, 'feelingsBefore' | 'intention' | 'tags'> & {
  intensityBefore: number | undefined;
  tagText: string;
  noteText: string;
};

/** Without `checkIn`, returns the values of an empty form. */
export function createCheckInValues(checkIn?: CheckIn): CheckInValues {
  return {
    feelingsBefore: checkIn?.feelingsBefore ?? [],
    intensityBefore: checkIn?.intensityBefore,
    intention: checkIn?.intention ?? 'leaveTrace',
    tags: checkIn?.tags ?? [],
    tagText: '',
    noteText: checkIn?.note ?? '',
  };
}

/** Validates the form with the stored record's schema. Unconfirmed tag text counts as tags. */
export function parseCheckInValues({ tagText, noteText, ...values }: CheckInValues) {
  return checkInSchema.safeParse({
    ...values,
    tags: mergeLabels(values.tags, parseTags(tagText)),
    note: normalizeOptionalText(noteText),
  });
}

export function hasRequiredValues(values: CheckInValues): boolean {
  return values.feelingsBefore.length > 0 && values.intensityBefore !== undefined;
}

/** Returns whether the form has a note or a tag that `savedCheckIn` lacks. */
export function hasUnsavedText(values: CheckInValues, savedCheckIn?: CheckIn): boolean {
  const savedTags = savedCheckIn?.tags ?? [];
  const allTags = mergeLabels(savedTags, values.tags, parseTags(values.tagText));
  const note = normalizeOptionalText(values.noteText);
  return allTags.length > savedTags.length || (note !== undefined && note !== savedCheckIn?.note);
}
