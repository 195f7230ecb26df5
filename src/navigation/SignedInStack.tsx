import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { simulationToReopen } from '../../core/sitting/overview';
import { useAccount } from '../hooks/useAccount';
import { useTimeWarnings } from '../hooks/useTimeWarnings';
import { SimulationStartScreen } from '../screens/exam/SimulationStartScreen';
import { SittingScreen } from '../screens/exam/SittingScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { FavoritesScreen } from '../screens/practice/FavoritesScreen';
import { MistakesScreen } from '../screens/practice/MistakesScreen';
import { NeedsAttentionScreen } from '../screens/practice/NeedsAttentionScreen';
import { ConfirmEmailScreen } from '../screens/profile/ConfirmEmailScreen';
import { ResultScreen } from '../screens/progress/ResultScreen';
import { SubjectScreen } from '../screens/progress/SubjectScreen';
import { AttemptReviewScreen } from '../screens/review/AttemptReviewScreen';
import { QuestionDetailScreen } from '../screens/search/QuestionDetailScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import type { Account } from '../store/account';
import { useNavigationColors } from '../theme/navigationColors';
import { HomeTabs } from './HomeTabs';
import type { SignedInRoutes } from './routes';
import { useSittingExit } from './useSittingExit';

const Stack = createNativeStackNavigator<SignedInRoutes>();

function overTabs(
  name: 'Sitting' | 'Result',
  attemptId: string,
): PartialState<NavigationState> {
  return { routes: [{ name: 'Tabs' }, { name, params: { attemptId } }] };
}

/** Reopening the app returns to the exam, or to its Result if time has run out. */
function openingState({
  attempts,
  sittings,
}: Account): PartialState<NavigationState> | undefined {
  const exam = simulationToReopen(attempts.store.getState().running);
  if (exam) return overTabs('Sitting', exam.id);
  const { attemptId: expiredId } = sittings.expired.getState();
  return expiredId ? overTabs('Result', expiredId) : undefined;
}

export function SignedInStack(): ReactElement {
  const account = useAccount();
  const navigator = useNavigationContainerRef<SignedInRoutes>();
  const [initialState] = useState(() => openingState(account));
  useSittingExit(navigator);
  useTimeWarnings();

  return (
    <NavigationContainer
      ref={navigator}
      initialState={initialState}
      theme={useNavigationColors()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        <Stack.Screen
          name="SimulationStart"
          component={SimulationStartScreen}
        />
        <Stack.Screen name="Sitting" component={SittingScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Subject" component={SubjectScreen} />
        <Stack.Screen name="AttemptReview" component={AttemptReviewScreen} />
        <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
        <Stack.Screen name="Mistakes" component={MistakesScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
