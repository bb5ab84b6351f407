import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

interface IconTileProps {
  icon: LucideIcon;
  size: number;
  /** Defaults to `COLORS.primary`. */
  color?: string;
}

export function IconTile({
  icon: Icon,
  size,
  color = COLORS.primary,
}: IconTileProps): ReactNode {
  return (
    <View
      style={[
        tw`items-center justify-center`,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: applyOpacity(color, 0.12),
        },
      ]}
    >
      <Icon size={Math.round(size * 0.5)} color={color} />
    </View>
  );
}
