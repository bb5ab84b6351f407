import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { tw } from '@/lib/tw';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <View style={tw`gap-2`}>
      {title && (
        <Text role="heading" variant="label" color={COLORS.muted} style={tw`px-4`}>
          {title}
        </Text>
      )}
      <View style={tw`overflow-hidden rounded-xl bg-raised`}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={tw`mx-4 h-px bg-control`} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
