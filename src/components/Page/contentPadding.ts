import { createContext, useContext, type Context } from 'react';
import type { ViewStyle } from 'react-native';
import { space } from '../../theme';

/** How much of the content's foot lies under the tab bar or the home bar. */
export const CoveredHeightContext: Context<number> = createContext(0);

export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: useContext(CoveredHeightContext) + space.md,
  };
}
