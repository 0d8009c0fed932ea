import { createContext, useContext } from 'react';
import { themes, type Theme } from './palettes';

export * from './metrics';
export type { Theme, Tone } from './palettes';

export const ThemeContext = createContext(themes.dark);

export const useTheme = (): Theme => useContext(ThemeContext);
