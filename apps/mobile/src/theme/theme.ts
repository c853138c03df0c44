import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palettes';

export interface Surroundings {
  scheme: keyof typeof PALETTES;
  /** Under 375 wide. */
  isNarrow: boolean;
  /** From 840 wide: a side rail and centred dialogs. */
  isWide: boolean;
  /** From 1180 wide. */
  hasTwoPanes: boolean;
}

export const SurroundingsContext = createContext<Surroundings>({
  scheme: 'dark',
  isNarrow: false,
  isWide: false,
  hasTwoPanes: false,
});

export const useSurroundings = (): Surroundings => use(SurroundingsContext);

export const usePalette = (): Palette => PALETTES[useSurroundings().scheme];

/** Gives a hook for a style sheet that is built once per theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();
  const sheetFor = (palette: Palette): T => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
