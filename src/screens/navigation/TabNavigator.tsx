import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../../../components/TabBar';
import { ProfileScreen } from '../account/ProfileScreen';
import { ArchivesScreen } from '../archive/ArchivesScreen';
import { HomeScreen } from '../home/HomeScreen';
import type { TabRoutes } from './stack';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', icon: 'file-document-edit-outline', component: HomeScreen },
  { name: 'Archives', icon: 'archive-outline', component: ArchivesScreen },
  { name: 'Profile', icon: 'account-outline', component: ProfileScreen },
] as const;

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs = TABS.map(({ name, icon }, index) => ({
    label: t(`home.tabs.${name}`),
    icon,
    isSelected: state.index === index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
