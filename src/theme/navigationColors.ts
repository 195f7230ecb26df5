import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePalette } from './usePalette';

/** What React Navigation paints behind and between screens. */
export function useNavigationColors(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.scheme === 'dark',
      colors: {
        primary: palette.main,
        background: palette.page,
        card: palette.card,
        text: palette.text,
        border: palette.divider,
        notification: palette.wrong,
      },
    }),
    [palette],
  );
}
