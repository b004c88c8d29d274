import { StyleSheet } from 'react-native';
import type { Theme } from './createTheme';
import { useTheme } from './useTheme';

/** Returns a hook for the styles of `buildStyles`, which runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (styles === undefined) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
