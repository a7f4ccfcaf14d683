export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { badge: 6, chip: 8, control: 12, card: 16, illustration: 24, full: 999 } as const;

export const SIZE = { touchTarget: 44, button: 48, addButton: 56, iconTile: 40, tabBar: 60 } as const;
