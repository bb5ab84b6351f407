import { ScrollView } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui';
import { tw } from '@/lib/tw';

import { useOverlay } from './OverlayProvider';

export type MenuItem = Omit<ListRowProps, 'accessory'>;

/** Returns a function that opens a sheet of actions. The sheet closes before an action runs. */
export function useMenu(): (title: string, items: MenuItem[]) => Promise<void> {
  const openOverlay = useOverlay();
  return async (title, items) => {
    const selectedItem = await openOverlay<MenuItem>({
      kind: 'sheet',
      title,
      renderContent: (close) => (
        <ScrollView bounces={false} style={tw`shrink grow-0`}>
          {items.map((item) => (
            <ListRow key={item.label} {...item} onPress={() => close(item)} />
          ))}
        </ScrollView>
      ),
    });
    selectedItem?.onPress();
  };
}
