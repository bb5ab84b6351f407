import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui';
import { tw } from '@/lib/tw';

import { Screen } from './Screen';

/** A whole screen that shows only an empty or error state. */
export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={tw`grow px-4 pb-12`}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}
