import { createContext, useContext, type Context } from 'react';
import { palettes, type Palette } from './palettes';

export const PaletteContext: Context<Palette> = createContext(palettes.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
