import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { EdgeFade } from '@/components/ui';
import { tw } from '@/lib/tw';

interface FadingViewportProps extends PropsWithChildren {
  /** Defaults to 12. */
  bottomFadeHeight?: number;
}

/** Wraps a scroll view, whose content fades under the header and the bottom bar. */
export function FadingViewport({
  bottomFadeHeight = 12,
  children,
}: FadingViewportProps): ReactNode {
  return (
    <View style={tw`flex-1`}>
      {children}
      <EdgeFade edge="top" height={6} />
      <EdgeFade edge="bottom" height={bottomFadeHeight} />
    </View>
  );
}
