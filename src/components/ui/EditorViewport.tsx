import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { tw } from '@/lib/tw';

/** Holds a field that fills the screen and scrolls itself. Dragging dismisses the keyboard. */
export function EditorViewport({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`flex-1 gap-3 px-4 py-2`}
    >
      {children}
    </ScrollView>
  );
}
