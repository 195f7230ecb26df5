import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

interface RootNavigator {
  getRootState(): NavigationState | undefined;
  dispatch(action: NavigationAction): void;
}

/** Leaves only the tabs under the Result, so that Back never re-enters the exam. */
export function showResult(navigator: RootNavigator, attemptId: string): void {
  const state = navigator.getRootState();
  const [tabs] = state?.routes ?? [];
  if (!state || !tabs) return;
  const result = {
    key: `Result-${attemptId}`,
    name: 'Result',
    params: { attemptId },
  };
  navigator.dispatch({
    ...CommonActions.reset({ ...state, index: 1, routes: [tabs, result] }),
    target: state.key,
  });
}
