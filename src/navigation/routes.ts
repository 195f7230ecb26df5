import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type SignedOutRoutes = {
  SignIn: undefined;
  Register: undefined;
  ResetRequest: undefined;
  ResetCode: { email: string };
};

export type TabRoutes = {
  Simulations: undefined;
  Practice: undefined;
  Progress: undefined;
  Review: undefined;
  Profile: undefined;
};

export type SignedInRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SimulationStart: { simulationId: string };
  /** A running simulation or practice, with its Summary. */
  Sitting: { attemptId: string };
  Result: { attemptId: string };
  AttemptReview: { attemptId: string; subjectId?: string };
  Subject: { subjectId: string };
  NeedsAttention: undefined;
  Mistakes: undefined;
  Favorites: undefined;
  Search: undefined;
  QuestionDetail: { questionId: string };
  Goals: undefined;
  GoalEditor: { goalId?: string };
  ConfirmEmail: undefined;
};

export type SignedOutScreenProps<Route extends keyof SignedOutRoutes> =
  NativeStackScreenProps<SignedOutRoutes, Route>;
export type SignedInScreenProps<Route extends keyof SignedInRoutes> =
  NativeStackScreenProps<SignedInRoutes, Route>;
export type SignedInNavigation = NativeStackNavigationProp<SignedInRoutes>;
