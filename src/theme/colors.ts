import type { Mood } from '../models/mood';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FCFAF7',
  card: '#FFFFFF',
  surfaceMuted: '#F4EFE9',
  border: '#E8E2DB',
  /** The outline of an empty control. Reaches 3:1 on cards. */
  outline: '#948D85',
  text: '#2D2A26',
  textMuted: '#6B655E',
  primary: '#BC4630',
  onPrimary: '#FFFFFF',
  primaryTint: '#FDEEE8',
  /** Decoration only: it does not reach 4.5:1. */
  accent: '#EE7B64',
  sun: '#F4B860',
  danger: '#C21839',
  dangerTint: '#FCEBED',
  success: '#2B7A4B',
  successTint: '#EAF5EE',
  warning: '#8F5A00',
  warningTint: '#FCF2DD',
  inverseSurface: '#2D2A26',
  onInverse: '#F5F1ED',
  inversePrimary: '#FF8F7A',
  scrim: '#19171566',
  /** The features of a mood face. */
  ink: '#231F1C',
  thumb: '#FFFFFF',
  track: '#E2DBD2',
  /** The fill and the outline of objects in illustrations. */
  scenePaper: '#FFFFFF',
  sceneOutline: '#4A423B',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#191715',
  card: '#26231F',
  surfaceMuted: '#34302B',
  border: '#38342F',
  outline: '#8F8880',
  text: '#F5F1ED',
  textMuted: '#B0A9A1',
  primary: '#FF8F7A',
  onPrimary: '#191715',
  primaryTint: '#3D2A25',
  accent: '#FF8F7A',
  sun: '#F4B860',
  danger: '#FF8A8A',
  dangerTint: '#3F2627',
  success: '#7BC786',
  successTint: '#233226',
  warning: '#F2B94A',
  warningTint: '#392F1C',
  inverseSurface: '#F5F1ED',
  onInverse: '#2D2A26',
  inversePrimary: '#BC4630',
  scrim: '#000000A6',
  ink: '#231F1C',
  thumb: '#FFFFFF',
  track: '#4D4740',
  scenePaper: '#EDE5DB',
  sceneOutline: '#2D2A26',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const moodColorsByScheme: Record<ColorScheme, Record<Mood, string>> = {
  light: { 1: '#C8465A', 2: '#DE7B3C', 3: '#E0A32E', 4: '#4C7FC0', 5: '#2F9E6B' },
  dark: { 1: '#E86477', 2: '#EF9455', 3: '#F2B94A', 4: '#74A7E5', 5: '#4FBF8A' },
};

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` ranges from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
