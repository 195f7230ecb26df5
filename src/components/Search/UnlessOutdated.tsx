import {
  createContext,
  use,
  type Context,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** True while the list still holds the matches of earlier words. */
export const OutdatedContext: Context<boolean> = createContext(false);

/** Hides such a row, which is cheaper than dropping it and building the next. */
export function UnlessOutdated({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isOutdated = use(OutdatedContext);
  return (
    <View
      collapsable={false}
      aria-hidden={isOutdated}
      style={isOutdated && styles.hidden}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
