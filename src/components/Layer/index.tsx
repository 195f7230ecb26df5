import {
  createContext,
  type Context,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const HIDDEN: ViewStyle = { opacity: 0, pointerEvents: 'none' };

export const LayerShownContext: Context<boolean> = createContext(true);

interface LayerProps {
  shown: boolean;
  children: ReactNode;
}

/** Fills its parent. While hidden it stays drawn, so that showing it takes no time. */
export function Layer({ shown, children }: LayerProps): ReactElement {
  return (
    <View
      testID="layer"
      // Flattened, it would move all its children at each change.
      collapsable={false}
      aria-hidden={!shown}
      style={[StyleSheet.absoluteFill, !shown && HIDDEN]}
    >
      <LayerShownContext value={shown}>{children}</LayerShownContext>
    </View>
  );
}
