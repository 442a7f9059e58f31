import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 620;

/** True when a short screen or large text leaves no room for decoration. */
export function useIsCompactHeight(): boolean {
  const { fontScale, height } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
