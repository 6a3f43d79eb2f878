import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TabBar } from '../components/frame/TabBar';
import { ScreenBoundary } from '../components/ScreenBoundary';
import type { TabRoutes } from '../hooks/useAppNavigation';
import { useReminderSchedule, useReminderTaps } from '../hooks/useReminders';
import { CounselScreen } from '../screens/CounselScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { RelationsScreen } from '../screens/RelationsScreen';
import { TodayScreen } from '../screens/TodayScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** On the web a tab behind the current one would still take keyboard focus. */
function TabScene({ children }: PropsWithChildren): ReactNode {
  return (
    <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

function Reminders(): null {
  useReminderSchedule();
  useReminderTaps();
  return null;
}

export function FourTabs(): ReactNode {
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Guide" getComponent={() => GuideScreen} />
        <Tabs.Screen name="Relations" getComponent={() => RelationsScreen} />
        <Tabs.Screen name="Counsel" getComponent={() => CounselScreen} />
      </Tabs.Navigator>
      <Reminders />
    </>
  );
}
