import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { MiniPlayer } from '@/components/playback/MiniPlayer';
import { TabBar, type TabBarItem } from '@/components/ui/TabBar';
import { useServices } from '@/contexts/ServicesContext';

import type { StackScreenProps, TabParamList } from './routes';
import { useOpenPlayer } from '../hooks/use-open-player';
import { CatalogScreen } from '../tabs/CatalogScreen';
import { CompanionScreen } from '../tabs/CompanionScreen';
import { HomeScreen } from '../tabs/HomeScreen';
import { LibraryScreen } from '../tabs/LibraryScreen';
import { PathwayScreen } from '../tabs/PathwayScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: 'home',
  Catalog: 'search',
  Pathway: 'trail-sign',
  Companion: 'sparkles',
  Library: 'library',
} as const;

function BottomBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const openPlayer = useOpenPlayer();
  const items = state.routes.map(({ name, params }, index): TabBarItem => {
    const isSelected = index === state.index;
    const icon = TAB_ICONS[name as keyof TabParamList];
    return {
      label: name,
      icon: isSelected ? icon : `${icon}-outline`,
      isSelected,
      onPress: () => navigation.navigate(name, params),
    };
  });

  return (
    <>
      <MiniPlayer onOpen={openPlayer} />
      <TabBar items={items} />
    </>
  );
}

export function TabNavigator({ navigation }: StackScreenProps<'Tabs'>): ReactElement {
  const { push } = useServices();
  useEffect(
    () =>
      push.subscribeToReminderTaps((commitmentId) => {
        if (commitmentId === undefined) navigation.popTo('Tabs', { screen: 'Home' });
        else navigation.navigate('FollowUp', { commitmentId });
      }),
    [push, navigation],
  );

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Catalog" getComponent={() => CatalogScreen} />
      <Tab.Screen name="Pathway" getComponent={() => PathwayScreen} />
      <Tab.Screen name="Companion" getComponent={() => CompanionScreen} />
      <Tab.Screen name="Library" getComponent={() => LibraryScreen} />
    </Tab.Navigator>
  );
}
