import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text } from '@/components/ui';
import { tw } from '@/lib/tw';

interface OverlayFrameProps extends PropsWithChildren {
  kind: 'dialog' | 'sheet';
  title: string;
  onDismiss(): void;
}

export function OverlayFrame({
  kind,
  title,
  onDismiss,
  children,
}: OverlayFrameProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSheet = kind === 'sheet';

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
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
        style={[tw`flex-1`, { pointerEvents: 'box-none' }]}
      >
        <View
          style={[
            tw`flex-1 items-center`,
            isSheet ? tw`justify-end px-2` : tw`justify-center px-6`,
            {
              paddingTop: insets.top + 8,
              paddingBottom: Math.max(insets.bottom, 8),
              pointerEvents: 'box-none',
            },
          ]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            entering={FadeInDown.duration(200)}
            style={[
              tw`w-full shrink overflow-hidden rounded-xl border border-outline bg-raised`,
              isSheet ? tw`max-w-[480px]` : tw`max-w-[360px]`,
            ]}
          >
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={isSheet ? tw`gap-2 pb-3 pt-4` : tw`gap-2 p-5`}
            >
              <View style={[tw`flex-row items-center gap-3`, isSheet && tw`px-4`]}>
                <Text role="heading" variant="lead" style={tw`flex-1`}>
                  {title}
                </Text>
                {isSheet && (
                  <IconButton
                    variant="small"
                    icon={X}
                    label={t('close')}
                    onPress={onDismiss}
                  />
                )}
              </View>
              {children}
            </ScrollView>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
