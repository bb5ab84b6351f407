import { Tabs } from 'expo-router/js-tabs';
import Library from 'lucide-react-native/icons/library';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/navigation';
import { useLayout } from '@/lib/useLayout';

const TABS = [
  { routeName: 'index', titleKey: 'tab.create', Icon: PenLine },
  { routeName: 'library', titleKey: 'tab.library', Icon: Library },
  { routeName: 'settings', titleKey: 'tab.settings', Icon: Settings },
] as const;

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ routeName, titleKey, Icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
