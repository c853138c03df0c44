import { Asset } from 'expo-asset';
import { useEffect } from 'react';

/** A browser fetches a font when text needs it and redraws that text, so launch does not wait. */
export function useFontFiles(files: Record<string, number>): boolean {
  useEffect(() => {
    const faces = Object.entries(files).map(
      ([family, file]) => new FontFace(family, `url("${Asset.fromModule(file).uri}")`),
    );
    for (const face of faces) document.fonts.add(face);
    return () => faces.forEach((face) => document.fonts.delete(face));
  }, [files]);
  return true;
}
