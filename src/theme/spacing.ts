export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof spacing;

export const radii = { well: 13, control: 16, card: 22, sheet: 30, pill: 999 };

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const contentWidths = { regular: 760, wide: 1280 };
