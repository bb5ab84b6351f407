import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getBeatProgress } from '@/components/output';
import { EdgeFade, Text } from '@/components/ui';
import { COLORS, FORMAT_COLORS } from '@/constants/theme';
import type { Section } from '@/engine';
import { tw } from '@/lib/tw';

import { TICK_INTERVAL_MS } from '../hooks/usePlayback';

/** The line being spoken stays near the top, close to the front camera. */
const READING_LINE_TOP = '28%';

interface ScriptScrollerProps {
  beats: Section[];
  currentIndex: number;
  elapsedSec: number;
}

/** Moves each beat past the reading line during that beat's time range. */
export function ScriptScroller({
  beats,
  currentIndex,
  elapsedSec,
}: ScriptScrollerProps): ReactNode {
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle | undefined>>({});
  const { y = 0, height = 0 } = layouts[currentIndex] ?? {};
  const scrollOffset = y + height * getBeatProgress(beats[currentIndex], elapsedSec);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(-scrollOffset, {
          duration: TICK_INTERVAL_MS,
          easing: Easing.linear,
        }),
      },
    ],
  }));

  return (
    <View style={tw`flex-1 overflow-hidden`}>
      <Animated.View
        style={[tw`absolute inset-x-0 px-6`, { top: READING_LINE_TOP }, scrollStyle]}
      >
        {beats.map(({ label, text }, index) => (
          <View
            key={label}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts((current) => ({ ...current, [index]: layout }))
            }
            style={tw`gap-2 pb-8`}
          >
            <Text
              variant="overline"
              color={index === currentIndex ? FORMAT_COLORS.video_script : COLORS.muted}
            >
              {label}
            </Text>
            <Text
              variant="title"
              weight="semibold"
              aria-selected={index === currentIndex}
              color={index === currentIndex ? COLORS.primary : COLORS.muted}
              style={tw`text-[32px] leading-[42px]`}
            >
              {text}
            </Text>
          </View>
        ))}
      </Animated.View>
      <View
        style={[
          tw`absolute left-0 h-10 w-1 rounded-r-full`,
          { top: READING_LINE_TOP, backgroundColor: FORMAT_COLORS.video_script },
        ]}
      />
      <EdgeFade edge="top" height={48} />
      <EdgeFade edge="bottom" height={96} />
    </View>
  );
}
