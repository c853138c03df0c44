import { useFonts, type FontSource } from 'expo-font';

/** A browser redraws text when its font arrives, so launch does not wait. */
export function useFontFiles(files: Record<string, FontSource>): boolean {
  useFonts(files);
  return true;
}
