/** Colours drawn over the camera's picture, which is the same in every theme. */
export const CANVAS_COLORS = {
  /** Distinct from pencil and black ink, so that traced and untraced strokes differ. */
  liveGuide: '#1259D9',
  cornerMark: '#D9982B',
};
