export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
} as const;

export const radii = { tile: 11, field: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  button: 50,
  row: 56,
  iconTile: 34,
  headerButton: 40,
  centerButton: 56,
  touchTarget: 44,
  maxContentWidth: 460,
} as const;

/** Durations are in milliseconds. Reanimated skips these animations under Reduce Motion. */
export const motion = {
  spring: { damping: 16, stiffness: 220, mass: 0.85 },
  pressScale: 0.98,
  toggleDuration: 180,
  completionDelay: 600,
  sheetEnterDuration: 320,
  sheetExitDuration: 220,
  sheetDismissDistance: 120,
} as const;

export const DISABLED_OPACITY = 0.45;

export function getGutter(windowWidth: number): number {
  return windowWidth < 360 ? spacing.lg : spacing.xl;
}
