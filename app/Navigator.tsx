import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { usePalette } from '../context/palette';
import { BackupScreen } from './BackupScreen';
import { CalendarScreen } from './CalendarScreen';
import { DetailScreen } from './DetailScreen';
import { EditorScreen } from './EditorScreen';
import { HomeScreen } from './HomeScreen';
import { ImportScreen } from './ImportScreen';
import { MoneyScreen } from './MoneyScreen';
import { PinScreen } from './PinScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ReminderCheckScreen } from './ReminderCheckScreen';
import { RenewScreen } from './RenewScreen';
import { RestoreScreen } from './RestoreScreen';
import type { ScreenProps, StackRoutes, TabRoutes } from './routes';
import { ScanScreen } from './ScanScreen';
import { SettingsScreen } from './SettingsScreen';
import { TabBar } from './TabBar';
import { useArrivals } from './useArrivals';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  useArrivals(navigation);
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Money" component={MoneyScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator() {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Renew" component={RenewScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
        <Stack.Screen name="Pin" component={PinScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
