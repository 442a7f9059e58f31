import { useWindowDimensions } from 'react-native';

/** The width, at normal text size, that a ten-character plate and Confirm need side by side. */
const MIN_INLINE_WIDTH = 360;

/** Whether Confirm fits in the plate field. If not, it is the screen's main action. */
export function useIsConfirmInline(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return width / fontScale >= MIN_INLINE_WIDTH;
}
