import { useWindowDimensions } from 'react-native';

import { useHasTwoColumns } from './use-has-two-columns';

/** The narrowest column, at a fontScale of 1, in which two cards fit side by side with their full content. */
const MIN_UNSCALED_WIDTH = 330;

/** True when the system's text size is large for the width of a column. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = useHasTwoColumns() ? width / 2 : width;
  return columnWidth / fontScale < MIN_UNSCALED_WIDTH;
}
