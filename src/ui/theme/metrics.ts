export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { control: 12, button: 14, card: 16, sheet: 26, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.xl;
/** Keeps lines of document text readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const ICON_STROKE_WIDTH = 1.9;
export const MOTION_DURATION_MS = 220;
export const DISABLED_OPACITY = 0.4;
