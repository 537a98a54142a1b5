import { createTheme, ThemeProvider } from '@rneui/themed';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const AppThemeProvider = ({ children }) => {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(
    () => createTheme({ mode, lightColors, darkColors }),
    [mode],
  );

  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
};

export default AppThemeProvider;
