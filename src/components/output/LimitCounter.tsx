import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import type { SectionMeasure } from '@/engine';
import { tw } from '@/lib/tw';

import { isOverLimit } from './outputText';

const RING = { cx: 8, cy: 8, r: 6.5, strokeWidth: 2.5, fill: 'none' };
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

function ProgressRing({
  fraction,
  color,
}: {
  fraction: number;
  color: string;
}): ReactNode {
  return (
    <Svg aria-hidden width={16} height={16}>
      <Circle {...RING} stroke={COLORS.outline} />
      <Circle
        {...RING}
        stroke={color}
        strokeDasharray={[fraction * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
        transform="rotate(-90 8 8)"
      />
    </Svg>
  );
}

interface LimitCounterProps {
  measure: SectionMeasure;
  /** Adds a progress ring in this colour. */
  ringColor?: string;
}

export function LimitCounter({ measure, ringColor }: LimitCounterProps): ReactNode {
  const { t } = useTranslation('output');
  const { count, limit, unit } = measure;
  const isExceeded = isOverLimit(measure);
  const countText =
    limit === null
      ? t(`count.${unit}`, { count })
      : t(`countOfLimit.${unit}`, { count, limit });
  return (
    <View style={tw`shrink flex-row items-center gap-1.5`}>
      {ringColor && limit !== null && (
        <ProgressRing
          fraction={count / limit}
          color={isExceeded ? COLORS.error : ringColor}
        />
      )}
      <Text
        variant="caption"
        color={isExceeded ? COLORS.error : COLORS.muted}
        isTabular
        style={tw`shrink`}
      >
        {isExceeded ? `${countText} · ${t('overLimit')}` : countText}
      </Text>
    </View>
  );
}
