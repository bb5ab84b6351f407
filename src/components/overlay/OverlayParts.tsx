import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { tw } from '@/lib/tw';

/** Scrolls when the keyboard or large text leaves too little height. */
export function OverlayBody({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={tw`shrink grow-0`}
      contentContainerStyle={tw`gap-3 px-4`}
    >
      {children}
    </ScrollView>
  );
}

/** Stays visible below the body. When the buttons wrap, the last one is on top. */
export function OverlayActions({ children }: PropsWithChildren): ReactNode {
  return <View style={tw`mt-4 flex-row flex-wrap-reverse gap-2 px-4`}>{children}</View>;
}
