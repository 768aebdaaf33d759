export const SCREEN_PADDING = 20;
export const TOUCH_TARGET = 44;
export const TABLET_MIN_WIDTH = 768;
export const CONTENT_MAX_WIDTH = 720;
export const PROSE_MAX_WIDTH = 680;
export const TRANSITION_MS = 200;

/** Limits system text scaling where the space is fixed, as in bars and badges; content scales without a limit. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const radii = { cover: 8, chip: 9, field: 12, button: 14, card: 16, sheet: 24 } as const;
