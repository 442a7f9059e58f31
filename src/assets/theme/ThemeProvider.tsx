import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './palettes';

export type ThemePreference = 'dark' | 'light' | 'system';

interface ThemeProviderProps {
  children: ReactNode;
  preference: ThemePreference;
}

const ThemeContext = createContext(darkTheme);

export function ThemeProvider({
  children,
  preference,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
