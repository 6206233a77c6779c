import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui/Icon';
import { useIsShortWindow } from '../components/ui/useIsShortWindow';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { PosesScreen } from '../screens/poses/PosesScreen';
import { PracticeScreen } from '../screens/sessions/PracticeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { radius, size, space, type, usePalette, type Palette } from '../theme';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tab = (icon: IconName, palette: Palette): BottomTabNavigationOptions => ({
  tabBarIcon: ({ focused, color }) => (
    <View style={[styles.pill, focused && { backgroundColor: palette.tint }]}>
      <Icon name={icon} color={color} />
    </View>
  ),
});

export function AppTabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const short = useIsShortWindow();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: short ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.softInk,
        // Any larger, and four labels don't fit across the narrowest phone.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: type.tab,
        tabBarIconStyle: styles.pill,
        tabBarStyle: { height: (short ? size.button : size.row) + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Practice"
        component={PracticeScreen}
        options={tab('play', palette)}
      />
      <Tabs.Screen
        name="Poses"
        component={PosesScreen}
        options={tab('person', palette)}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={tab('clock', palette)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('sliders', palette)}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: size.button,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
