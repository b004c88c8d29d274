import type { Mood } from '../models/mood';
import { colorsByScheme, moodColorsByScheme, type Colors, type ColorScheme } from './colors';
import { radii, sizes, spacing } from './tokens';
import { typography } from './typography';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  moodColors: Record<Mood, string>;
  /** The horizontal padding of a screen. */
  gutter: number;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
}

export function createTheme(colorScheme: ColorScheme, gutter: number): Theme {
  return {
    colorScheme,
    colors: colorsByScheme[colorScheme],
    moodColors: moodColorsByScheme[colorScheme],
    gutter,
    spacing,
    radii,
    sizes,
    typography,
  };
}
