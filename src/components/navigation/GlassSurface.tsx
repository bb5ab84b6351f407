import { BlurView } from 'expo-blur';
import {
  GlassView,
  isGlassEffectAPIAvailable,
  isLiquidGlassAvailable,
} from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { tw } from '@/lib/tw';

/** Fills a capsule-shaped parent. */
export function GlassSurface({ radius }: { radius: number }): ReactNode {
  const shapeStyle = [tw`absolute inset-0`, { borderRadius: radius }];
  const borderStyle = tw`overflow-hidden border border-outline`;
  if (Platform.OS !== 'ios')
    return <View style={[shapeStyle, borderStyle, tw`bg-raised`]} />;
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme="dark" style={shapeStyle} />;
  }
  return (
    <BlurView
      tint="systemChromeMaterialDark"
      intensity={70}
      style={[shapeStyle, borderStyle]}
    />
  );
}
