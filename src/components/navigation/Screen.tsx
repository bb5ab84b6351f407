import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tw } from '@/lib/tw';

const READING_WIDTH = 720;

interface ScreenProps extends PropsWithChildren {
  /** Defaults to a width at which a line of text stays readable on a tablet. */
  maxWidth?: number;
}

/** Clears the keyboard and the top and side safe areas, and centres the content. */
export function Screen({ maxWidth = READING_WIDTH, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        tw`flex-1 bg-background`,
        { paddingTop: Math.max(top, 8), paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[tw`w-full flex-1 self-center`, { maxWidth }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}
