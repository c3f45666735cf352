import { createContext, useContext } from 'react';
import { THEMES } from './tokens';

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}
