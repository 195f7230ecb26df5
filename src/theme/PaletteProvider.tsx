import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { palettes } from './palettes';
import { PaletteContext } from './usePalette';

interface PaletteProviderProps {
  appearance: 'light' | 'dark' | 'system';
  children: ReactNode;
}

export function PaletteProvider({
  appearance,
  children,
}: PaletteProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <PaletteContext value={isDark ? palettes.dark : palettes.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
