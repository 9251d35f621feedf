export const MAX_FEELING_COUNT = 2;
export const MIN_INTENSITY = 1;
export const MAX_INTENSITY = 5;
export const INTENSITY_LEVELS = [1, 2, 3, 4, 5];
export const MAX_TAG_COUNT = 5;
export const MAX_MATERIAL_COUNT = 20;
export const MAX_COLOR_COUNT = 6;
export const MAX_EVENT_COUNT = 5000;
export const MAX_SNAPSHOT_EDGE_PX = 2048;

// Text lengths, in code points.
export const MAX_LABEL_LENGTH = 30;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 280;
export const MAX_REFLECTION_LENGTH = 200;
export const MAX_PROMPT_LENGTH = 200;
