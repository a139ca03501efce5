import { useWindowDimensions } from 'react-native';

/** Whether the system's text size is so large that side-by-side content should be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.4;
}
