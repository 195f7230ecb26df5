export * from './palettes';
export * from './paletteStyles';
export * from './sizes';
export * from './textStyles';
export * from './usePalette';
