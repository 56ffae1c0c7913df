import { useWindowDimensions } from 'react-native';

/** Whether the reader's text size calls for one column where there would be two. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
