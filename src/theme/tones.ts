import type { Colors } from './colors';

const foregroundKeys = {
  default: 'text',
  muted: 'textMuted',
  primary: 'primary',
  onPrimary: 'onPrimary',
  danger: 'danger',
  success: 'success',
  warning: 'warning',
} as const satisfies Record<string, keyof Colors>;

const tintKeys = {
  default: 'surfaceMuted',
  muted: 'surfaceMuted',
  primary: 'primaryTint',
  onPrimary: 'primary',
  danger: 'dangerTint',
  success: 'successTint',
  warning: 'warningTint',
} as const satisfies Record<Tone, keyof Colors>;

export type Tone = keyof typeof foregroundKeys;

export function getToneColor(colors: Colors, tone: Tone): string {
  return colors[foregroundKeys[tone]];
}

/** Returns the background that goes with `getToneColor`. */
export function getToneTint(colors: Colors, tone: Tone): string {
  return colors[tintKeys[tone]];
}
