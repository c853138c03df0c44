export function applySystemScheme(appearance: 'system' | 'dark' | 'light', canvas: string): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'dark light' : appearance;
  document.body.style.background = canvas;
}
