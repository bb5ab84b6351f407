import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/lib/useLayout';

export const TAB_BAR_HEIGHT = 52;
export const TAB_WIDTH = 66;
export const SIDEBAR_WIDTH = 72;

const MIN_BOTTOM_MARGIN = 12;

/** The distance from the bottom edge to a bar that clears the home indicator. */
export function useBottomMargin(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return Math.max(isKeyboardVisible ? 0 : bottom, MIN_BOTTOM_MARGIN);
}

/** The bottom padding that content of a tab screen needs to clear the tab bar. */
export function useTabBarClearance(): number {
  const { isWide } = useLayout();
  const bottomMargin = useBottomMargin();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isWide || isKeyboardVisible
    ? bottomMargin
    : bottomMargin + TAB_BAR_HEIGHT + MIN_BOTTOM_MARGIN;
}
