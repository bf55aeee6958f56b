export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { control: 14, tile: 16, card: 20, pill: 999 } as const;

export const SCREEN_GUTTER = SPACING.xl;
export const MIN_TARGET_SIZE = 44;

export const TAB_BAR_HEIGHT = 68;
export const TAB_BAR_MARGIN = SPACING.sm;
/** The distance above the bottom safe-area inset that clears the tab bar or a screen's footer. */
export const BOTTOM_BAR_CLEARANCE = TAB_BAR_HEIGHT + TAB_BAR_MARGIN + SPACING.md;

/** Centres content on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
