import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { createTabOptions, renderTabBar, useTabBarOptions } from './tabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  return (
    <Tabs.Navigator screenOptions={tabBarOptions} tabBar={renderTabBar}>
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
