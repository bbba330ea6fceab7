export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** The gap between cards. */
  md: 12,
  /** The screen margin and a card's padding. */
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  sheet: 28,
  hero: 24,
  card: 20,
  button: 18,
  field: 16,
  tile: 14,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  tile: 40,
  row: 64,
  tabBar: 60,
  addButton: 60,
  /** How far the add button rises above the tab bar. */
  addButtonOverhang: 20,
  /** How much of a tab's screen the add button and the bar's corners cover. */
  tabBarOverlap: 44,
} as const;
