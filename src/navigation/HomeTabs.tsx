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
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from '../components/FloatingTabBar';
import { useAnalysisAhead } from '../hooks/useAnalysisAhead';
import { useFoldingAhead } from '../hooks/useFoldingAhead';
import { useWasShown } from '../hooks/useWasShown';
import { SimulationsScreen } from '../screens/home/SimulationsScreen';
import { PracticeBuilderScreen } from '../screens/practice/PracticeBuilderScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import type { TabRoutes } from './routes';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps): ReactElement => (
  <FloatingTabBar {...props} />
);

type GlyphDrawer = BottomTabNavigationOptions['tabBarIcon'];

function drawerOf(Glyph: LucideIcon): GlyphDrawer {
  return ({ color, size }) => <Glyph color={color} size={size} />;
}

const ICONS: Record<keyof TabRoutes, GlyphDrawer> = {
  Simulations: drawerOf(ClipboardList),
  Practice: drawerOf(Dumbbell),
  Progress: drawerOf(ChartLine),
  Review: drawerOf(BookOpenCheck),
  Profile: drawerOf(UserRound),
};

export function HomeTabs(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'common.tabs' });
  // The history's tabs are drawn before they are opened, but never under an exam.
  const lazy = !useWasShown(useAnalysisAhead());
  useFoldingAhead();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={drawTabBar}
      screenLayout={({ route, children }) => (
        <TabScene place={Object.keys(ICONS).indexOf(route.name)}>
          {children}
        </TabScene>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ICONS[route.name],
      })}
    >
      <Tabs.Screen
        name="Simulations"
        component={SimulationsScreen}
        options={{ title: t('simulations') }}
      />
      <Tabs.Screen
        name="Practice"
        component={PracticeBuilderScreen}
        options={{ title: t('practice') }}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={{ title: t('progress'), lazy }}
      />
      <Tabs.Screen
        name="Review"
        component={ReviewScreen}
        options={{ title: t('review'), lazy }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ title: t('profile') }}
      />
    </Tabs.Navigator>
  );
}
