import { useTheme } from '@rneui/themed';

export { makeStyles } from '@rneui/themed';
export * from './icons';
export * from './tokens';

export function useColors() {
  return useTheme().theme.colors;
}

export function useIsDarkTheme() {
  return useTheme().theme.mode === 'dark';
}
