import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { COLORS } from '@/constants/theme';
import { useServices } from '@/lib/services';
import { tw } from '@/lib/tw';

import { Control, type ControlProps } from './Control';
import { Text } from './Text';

export interface OptionItem<T> {
  value: T;
  /** The accessible name. */
  label: string;
  /** The visible text. Defaults to `label`. Null shows the icon alone. */
  title?: string | null;
  icon?: LucideIcon;
  iconColor?: string;
  count?: number;
}

export interface OptionGroupProps<T> {
  /** The accessible name of the group. */
  label: string;
  items: OptionItem<T>[];
  selectedValue: T;
  onSelect(value: T): void;
}

interface OptionProps<T> extends Pick<ControlProps, 'style' | 'onLayout'> {
  item: OptionItem<T>;
  /** A chip has its own surface. A segment lies on the surface of its group. */
  variant: 'chip' | 'segment';
  isSelected: boolean;
  onSelect(value: T): void;
}

/** One radio button of a chip row, a chip grid or a segmented control. */
export function Option<T>({
  item: { value, label, title = label, icon: Icon, iconColor, count },
  variant,
  isSelected,
  onSelect,
  style,
  onLayout,
}: OptionProps<T>): ReactNode {
  const { device } = useServices();
  const isChip = variant === 'chip';
  const unselectedColor = isChip ? COLORS.primary : COLORS.secondary;
  const color = isSelected ? COLORS.background : unselectedColor;

  function handlePress(): void {
    device.triggerHaptic('selection');
    onSelect(value);
  }

  return (
    <Control
      role="radio"
      label={label}
      aria-checked={isSelected}
      hitSlop={{ top: 4, bottom: 4 }}
      onPress={handlePress}
      onLayout={onLayout}
      style={[
        tw`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full py-1`,
        isChip ? tw`border border-border bg-surface px-4` : tw`grow px-1`,
        isSelected && tw`border-primary bg-primary`,
        style,
      ]}
    >
      {Icon && <Icon size={title ? 16 : 18} color={isSelected ? color : iconColor} />}
      {title && (
        <Text variant="label" color={color}>
          {title}
        </Text>
      )}
      {count !== undefined && (
        <Text
          variant="label"
          color={isSelected ? COLORS.outline : COLORS.muted}
          isTabular
        >
          {count}
        </Text>
      )}
    </Control>
  );
}
