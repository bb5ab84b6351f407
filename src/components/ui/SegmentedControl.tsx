import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tw } from '@/lib/tw';

import { Option, type OptionGroupProps } from './Option';

export function SegmentedControl<T extends string>({
  label,
  items,
  selectedValue,
  onSelect,
}: OptionGroupProps<T>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row flex-wrap rounded-xl bg-surface p-[3px]`}
    >
      {items.map((item) => (
        <Option
          key={item.value}
          item={item}
          variant="segment"
          isSelected={item.value === selectedValue}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
