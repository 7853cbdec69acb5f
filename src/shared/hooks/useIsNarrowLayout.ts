import { useWindowDimensions } from 'react-native';

/** Measured at 100% text. */
const MIN_TWO_COLUMN_WIDTH = 360;

/** True when a small screen or large text leaves no width for a status beside a title. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
