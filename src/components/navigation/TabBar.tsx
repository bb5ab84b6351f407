import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Control, Mark } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useServices } from '@/lib/services';
import { tw } from '@/lib/tw';
import { useLayout } from '@/lib/useLayout';

import { GlassSurface } from './GlassSurface';
import {
  SIDEBAR_WIDTH,
  TAB_BAR_HEIGHT,
  TAB_WIDTH,
  useBottomMargin,
} from './tabBarMetrics';

const INDICATOR_SPRING = { duration: 350, dampingRatio: 0.8 };
const TAB_SIZE = { width: TAB_WIDTH, height: TAB_BAR_HEIGHT };

function TabList({
  state,
  descriptors,
  navigation,
  isVertical,
}: BottomTabBarProps & { isVertical: boolean }): ReactNode {
  const { device } = useServices();
  const selectedIndex = state.index;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withSpring(
          isVertical ? 0 : selectedIndex * TAB_WIDTH,
          INDICATOR_SPRING
        ),
      },
      {
        translateY: withSpring(
          isVertical ? selectedIndex * TAB_BAR_HEIGHT : 0,
          INDICATOR_SPRING
        ),
      },
    ],
  }));

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    device.triggerHaptic('selection');
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={!isVertical && tw`flex-row`}>
      <Animated.View style={[tw`absolute px-1.5 py-[5px]`, TAB_SIZE, indicatorStyle]}>
        <View style={tw`flex-1 rounded-full bg-primary/16`} />
      </Animated.View>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key].options;
        const isSelected = index === selectedIndex;
        return (
          <Control
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[tw`items-center justify-center`, TAB_SIZE]}
          >
            {tabBarIcon?.({
              focused: isSelected,
              size: 22,
              color: isSelected ? COLORS.primary : COLORS.muted,
            })}
          </Control>
        );
      })}
    </View>
  );
}

/** A floating capsule on a phone and a sidebar on a tablet. */
export function TabBar(props: BottomTabBarProps): ReactNode {
  const { isWide } = useLayout();
  const bottomMargin = useBottomMargin();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  if (isWide) {
    return (
      <View
        style={[
          tw`items-center gap-6 border-r border-border bg-background`,
          {
            width: SIDEBAR_WIDTH,
            marginLeft: props.insets.left,
            paddingTop: props.insets.top + 12,
          },
        ]}
      >
        <Mark size={28} />
        <TabList {...props} isVertical />
      </View>
    );
  }
  if (isKeyboardVisible) return null;
  return (
    <View style={[tw`absolute self-center px-1`, { bottom: bottomMargin }]}>
      <GlassSurface radius={TAB_BAR_HEIGHT / 2} />
      <TabList {...props} isVertical={false} />
    </View>
  );
}
