import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { useFoldingAhead } from '../hooks/useFoldingAhead';
import { SimulationsScreen } from '../screens/home/SimulationsScreen';
import { PracticeBuilderScreen } from '../screens/practice/PracticeBuilderScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps): ReactElement => (
  <FloatingTabBar {...props} />
);

function tab(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  const Glyph = memo(icon);
  return {
    title,
    tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
  };
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'common.tabs' });
  useFoldingAhead();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={drawTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Simulations"
        component={SimulationsScreen}
        options={tab(t('simulations'), ClipboardList)}
      />
      <Tabs.Screen
        name="Practice"
        component={PracticeBuilderScreen}
        options={tab(t('practice'), Dumbbell)}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={tab(t('progress'), ChartLine)}
      />
      <Tabs.Screen
        name="Review"
        component={ReviewScreen}
        options={tab(t('review'), BookOpenCheck)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={tab(t('profile'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
