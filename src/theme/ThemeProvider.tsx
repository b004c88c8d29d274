import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import type { ColorScheme } from './colors';
import { createTheme } from './createTheme';
import { getGutter } from './tokens';
import { ThemeContext } from './useTheme';

export interface ThemeProviderProps {
  appearance: 'system' | ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const gutter = getGutter(useWindowDimensions().width);
  const theme = useMemo(() => createTheme(colorScheme, gutter), [colorScheme, gutter]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
