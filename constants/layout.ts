export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 12, card: 16, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Centers a block and caps its width on tablets. */
export const CONTENT_COLUMN = {
  alignSelf: "center",
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: SPACE.lg,
  width: "100%",
} as const;
