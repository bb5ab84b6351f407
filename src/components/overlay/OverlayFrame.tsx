import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomMargin } from '@/components/navigation';
import { IconButton, Text } from '@/components/ui';
import { tw } from '@/lib/tw';

const DISMISS_DISTANCE = 80;
const PANEL_STYLE = tw`shrink rounded-xl border border-outline bg-raised pb-4`;

interface PanelProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
}

function DialogPanel({ title, children }: PanelProps): ReactNode {
  return (
    <View style={PANEL_STYLE}>
      <Text role="heading" variant="lead" style={tw`px-4 pb-2 pt-4`}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Dragging the header down dismisses the sheet. */
function SheetPanel({ title, onDismiss, children }: PanelProps): ReactNode {
  const { t } = useTranslation();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onDismiss();
      else dragOffset.set(withSpring(0));
    });
  return (
    <Animated.View style={[PANEL_STYLE, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={tw`px-4 pb-2`}>
          <View style={tw`mb-1 mt-2 h-1 w-9 self-center rounded-full bg-outline`} />
          <View style={tw`flex-row items-center gap-3`}>
            <Text role="heading" variant="lead" style={tw`flex-1`}>
              {title}
            </Text>
            <IconButton variant="small" icon={X} label={t('close')} onPress={onDismiss} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

export function OverlayFrame({
  kind,
  ...panelProps
}: PanelProps & { kind: 'dialog' | 'sheet' }): ReactNode {
  const { title, onDismiss } = panelProps;
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const isSheet = kind === 'sheet';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      exiting={FadeOut.duration(120)}
      style={tw`absolute inset-0 bg-background/70`}
    >
      <Pressable
        aria-hidden
        accessible={false}
        onPress={onDismiss}
        style={tw`absolute inset-0`}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          tw`flex-1 items-center`,
          isSheet ? tw`justify-end px-2` : tw`justify-center px-6`,
          { paddingTop: top + 8 },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          entering={FadeInDown.duration(200)}
          style={[
            tw`w-full shrink`,
            { maxWidth: isSheet ? 480 : 360, marginBottom: bottomMargin },
          ]}
        >
          {isSheet ? <SheetPanel {...panelProps} /> : <DialogPanel {...panelProps} />}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
