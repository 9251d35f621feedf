import { useWindowDimensions } from 'react-native';

/** At the default text size. Every phone exceeds both, so only enlarged text makes it compact. */
const MIN_REGULAR_WIDTH_PT = 280;
const MIN_REGULAR_HEIGHT_PT = 400;

/** Tells whether the window is narrow or short in proportion to the user's text size. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isCompactWidth: width < MIN_REGULAR_WIDTH_PT * fontScale,
    isCompactHeight: height < MIN_REGULAR_HEIGHT_PT * fontScale,
  };
}
