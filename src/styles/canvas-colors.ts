/** Colours drawn over paper or the camera's picture, which are the same in every theme. */
export const CANVAS_COLORS = {
  /** By paper tone. Distinct from pencil, black ink and chalk, so that traced strokes stand out. */
  liveGuide: { white: '#1259D9', toned: '#1A12A8', black: '#6FE0FF' },
  /** Visible on every paper tone, and distinct from each colour of the guide. */
  previousGuide: '#D9432F',
  cornerMark: '#D9982B',
};
