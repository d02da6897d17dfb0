import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Radar from 'lucide-react-native/icons/radar';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ProfileScreen } from '../features/account/screens/ProfileScreen';
import { LearningScreen } from '../features/learning/screens/LearningScreen';
import { useUnreadCount } from '../features/monitoring';
import { MonitoringScreen } from '../features/monitoring/screens/MonitoringScreen';
import { ReportsScreen } from '../features/reports/screens/ReportsScreen';
import { HomeStack } from './HomeStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'HomeTab', component: HomeStack, icon: House },
  { name: 'Monitoring', component: MonitoringScreen, icon: Radar },
  { name: 'Reports', component: ReportsScreen, icon: FileText },
  { name: 'Learning', component: LearningScreen, icon: GraduationCap },
  { name: 'Profile', component: ProfileScreen, icon: UserRound },
];

export function MainTabs() {
  const { t } = useTranslation('navigation');
  const badgeCounts = { Monitoring: useUnreadCount() };
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: icon,
            tabBarBadge: badgeCounts[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
