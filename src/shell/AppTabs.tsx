import { router, Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { NotchedTabBar } from '@/components/NotchedTabBar';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { withScreenBoundary } from './ScreenBoundary';

const TABS = [
  { route: 'index', title: 'tabs.receipts', icon: 'receipt-long' },
  { route: 'merchants', title: 'tabs.merchants', icon: 'storefront' },
  { route: 'export', title: 'tabs.export', icon: 'ios-share' },
  { route: 'settings', title: 'tabs.settings', icon: 'settings' },
] as const;

export function AppTabs(): ReactElement {
  const { t } = useLocale();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={withScreenBoundary}
      tabBar={(bar) => (
        <NotchedTabBar {...bar} addLabel={t('tabs.add')} onAdd={() => router.navigate('/capture')} />
      )}
    >
      {TABS.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'muted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
