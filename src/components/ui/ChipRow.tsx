import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { tw } from '@/lib/tw';

import { Option, type OptionGroupProps } from './Option';

/** A scrolling row of chips that extends over the gutter and centres the selected chip. */
export function ChipRow<T extends string | number>({
  label,
  items,
  selectedValue,
  onSelect,
}: OptionGroupProps<T>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isReducedMotion = useReducedMotion();
  const [rowWidth, setRowWidth] = useState(0);
  const [centerByValue, setCenterByValue] = useState<Partial<Record<T, number>>>({});
  const selectedCenter = centerByValue[selectedValue];

  useEffect(() => {
    if (selectedCenter === undefined || rowWidth === 0) return;
    const x = Math.max(selectedCenter - rowWidth / 2, 0);
    scrollViewRef.current?.scrollTo({ x, animated: !isReducedMotion });
  }, [selectedCenter, rowWidth, isReducedMotion]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      style={tw`-mx-4 -my-1 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-4 py-1`}
    >
      {items.map((item) => (
        <Option
          key={item.value}
          item={item}
          variant="chip"
          isSelected={item.value === selectedValue}
          onSelect={onSelect}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenterByValue((centers) => ({
              ...centers,
              [item.value]: layout.x + layout.width / 2,
            }))
          }
        />
      ))}
    </ScrollView>
  );
}
