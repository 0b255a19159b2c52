import type { ThemePreference } from '@domain/records/user';
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useReducedMotion } from './motion';
import { fonts, palettes, type Palette, type Scheme } from './tokens';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

const ThemeContext = createContext(themes.light);

function toPaperTheme({ scheme, colors }: Theme, still: boolean): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: still ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.ink,
      onPrimary: colors.onInk,
      background: colors.page,
      surface: colors.raised,
      onSurface: colors.ink,
      onSurfaceVariant: colors.quiet,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.raised },
    },
  };
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? system : preference];
  const still = useReducedMotion();
  const paperTheme = useMemo(() => toPaperTheme(theme, still), [theme, still]);

  // The phone's own keyboard and pickers follow the choice too.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

/** Gives its children the dark theme, whatever the owner chose. It draws nothing itself. */
export function DarkSurface({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={themes.dark}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles(): T {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
