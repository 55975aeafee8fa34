import { useWindowDimensions } from 'react-native';

/** The narrowest window, at a fontScale of 1, in which two cards fit side by side with their full content. */
const MIN_UNSCALED_WIDTH = 330;

/** True when the system's text size is large for the width of the window. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
