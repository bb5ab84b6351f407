import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useToastInset } from '@/components/toast';
import { tw } from '@/lib/tw';

import { useBottomMargin } from './tabBarMetrics';

interface ActionBarProps extends PropsWithChildren {
  /** Defaults to the margin that clears the home indicator. */
  bottomPadding?: number;
}

/** The controls pinned to the bottom of a screen. Toasts appear above it. */
export function ActionBar({ bottomPadding, children }: ActionBarProps): ReactNode {
  const bottomMargin = useBottomMargin();
  const [height, setHeight] = useState(0);
  useToastInset(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[tw`gap-2 px-4`, { paddingBottom: bottomPadding ?? bottomMargin }]}
    >
      {children}
    </View>
  );
}
