export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { card: 16, input: 12, round: 999, sheet: 24 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 52;
export const MOTION_DURATION_MS = 220;

/** Excludes the top safe-area inset. */
export const HEADER_HEIGHT = 56;
/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 60;

export const SOS_BUTTON_SIZE = 64;
export const SOS_RIGHT_OFFSET = spacing.lg;
/** Distance above the bottom inset, the tab bar or the keyboard. */
export const SOS_BOTTOM_OFFSET = spacing.md;
/** Width that bottom actions leave free, inside the screen margin. */
export const SOS_SLOT_WIDTH = SOS_BUTTON_SIZE + spacing.lg;
/** Bottom padding that lets content scroll clear of the SOS button. */
export const SOS_CLEARANCE = SOS_BUTTON_SIZE + 2 * SOS_BOTTOM_OFFSET;
