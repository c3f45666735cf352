import type { Theme, ThemeName } from './tokens';
import { useTheme } from './useTheme';

const styleCaches: Record<ThemeName, WeakMap<object, unknown>> = {
  light: new WeakMap(),
  dark: new WeakMap(),
};

/** Calls `createStyles` once per theme; all component instances share the result. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles) {
  const theme = useTheme();
  const cache = styleCaches[theme.name];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles) as Styles;
}
