import { StyleSheet } from 'react-native';
import type { Palette } from './palettes';
import { usePalette } from './usePalette';

/** Makes the hook for a file's StyleSheet, which is built once per palette. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
