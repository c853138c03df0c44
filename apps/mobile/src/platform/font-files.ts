import { useFonts, type FontSource } from 'expo-font';

/** A phone lays text out once, so it must wait for the fonts. */
export function useFontFiles(files: Record<string, FontSource>): boolean {
  const [isLoaded, error] = useFonts(files);
  return isLoaded || error !== null;
}
