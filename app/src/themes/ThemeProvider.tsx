import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import { ThemeContext } from '.';
import { themes } from './palettes';

export function ThemeProvider({ children }: PropsWithChildren) {
  const mode = useAppSelector(state => state.preferences.themeMode);
  return (
    <ThemeContext value={themes[mode]}>
      <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
