import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '@/screens/home/Home.screen';
import { RecordsScreen } from '@/screens/records/Records.screen';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { TargetsScreen } from '@/screens/targets/Targets.screen';
import type { TabParamList } from '@/types/navigation.types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="home" component={HomeScreen} />
      <Tab.Screen name="targets" component={TargetsScreen} />
      <Tab.Screen name="records" component={RecordsScreen} />
      <Tab.Screen name="settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
