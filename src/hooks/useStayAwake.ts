import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen lit while the component is mounted. */
export function useStayAwake(): void {
  // Android refuses the release once the activity is gone, which needs no warning.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
