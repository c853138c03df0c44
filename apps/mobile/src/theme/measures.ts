export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { xs: 6, sm: 10, md: 14, lg: 20, pill: 999 } as const;

/** The smallest height and width of anything that can be tapped. */
export const TARGET_SIZE = 44;
export const MAIN_CONTROL_HEIGHT = 52;
export const SIDE_NAVIGATION_WIDTH = 200;
export const MAX_WIDTHS = { form: 560, list: 720, full: 1400 } as const;

/** Android picks a weight by the face's name, so no style sets `fontWeight`. */
export const FACES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  heavy: 'Figtree_800ExtraBold',
} as const;
