import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { SyncStatusBar } from '../screens/sync/SyncStatusBar';

const TAB_BAR_HEIGHT = 58;
const TAB_ITEM_PADDING = 5;

type TabIconName = 'today' | 'thermometer' | 'restaurant' | 'time' | 'settings';

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <SyncStatusBar />
      <BottomTabBar {...props} />
    </>
  );
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
}

export function createTabOptions(
  title: string,
  icon: TabIconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} color="accent" />
      ) : (
        <Icon name={`${icon}-outline`} size={22} color="textSecondary" />
      ),
    tabBarLabel: ({ focused }) => (
      <View style={styles.labelContainer}>
        <Text
          variant={focused ? 'captionStrong' : 'caption'}
          color={focused ? 'primary' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {title}
        </Text>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  // At 360 px, the French labels need the tab's padding too.
  labelContainer: { alignSelf: 'stretch', marginHorizontal: -TAB_ITEM_PADDING },
  label: { fontSize: 11 },
});
