export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 14, lg: 22, pill: 999 } as const;

export const iconSize = { sm: 14, md: 20, lg: 24 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
