import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppliancesScreen } from '../screens/appliances/AppliancesScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from './routes';
import { createTabOptions, renderTabBar, useTabBarOptions } from './tabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  return (
    <Tabs.Navigator screenOptions={tabBarOptions} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(t('common.tabs.today'), 'today')}
      />
      <Tabs.Screen
        name="Appliances"
        component={AppliancesScreen}
        options={createTabOptions(t('common.tabs.appliances'), 'thermometer')}
      />
      <Tabs.Screen
        name="Menu"
        component={MenuScreen}
        options={createTabOptions(t('common.tabs.menu'), 'restaurant')}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('common.tabs.history'), 'time')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
