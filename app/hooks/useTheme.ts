import { memoize } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToAppearance, getSystemTheme);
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
