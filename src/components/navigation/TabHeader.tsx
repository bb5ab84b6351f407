import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { tw } from '@/lib/tw';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={tw`min-h-11 flex-row flex-wrap items-center gap-x-2 px-4`}>
      {leading}
      <Text role="heading" variant="title" style={tw`grow py-1`}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
