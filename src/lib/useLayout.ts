import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 768;
const MIN_LARGE_FONT_SCALE = 1.3;

export interface Layout {
  /** True on a narrow screen or with large text, where controls omit decoration. */
  isCompact: boolean;
  isLargeText: boolean;
  /** True on a tablet, where the tab bar is a sidebar. */
  isWide: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isCompact: width / fontScale < MIN_REGULAR_WIDTH,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    isWide: width >= MIN_WIDE_WIDTH,
  };
}
