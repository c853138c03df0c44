import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { applySystemScheme } from '@/platform/system-scheme';
import { createPreferences } from '@/platform/preferences';
import { useFontFiles } from '@/platform/font-files';
import { PALETTES } from './palettes';
import { SurroundingsContext } from './theme';

export type Appearance = 'system' | 'dark' | 'light';
export const useAppearance = createPreferences<{ appearance: Appearance }>('appearance', {
  appearance: 'system',
});

const FONT_FILES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useAppearance();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { width } = useWindowDimensions();
  const isNarrow = width < 375;
  const isWide = width >= 840;
  const hasTwoPanes = width >= 1180;
  const canDrawText = useFontFiles(FONT_FILES);

  useEffect(() => applySystemScheme(appearance, PALETTES[scheme].canvas), [appearance, scheme]);

  return (
    <SurroundingsContext value={{ scheme, isNarrow, isWide, hasTwoPanes }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {canDrawText && children}
    </SurroundingsContext>
  );
}
