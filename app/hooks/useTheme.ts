import { memoize } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
