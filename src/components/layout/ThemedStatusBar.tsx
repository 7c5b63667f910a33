import { StatusBar } from 'react-native';
import { useTheme } from '../../theme';

/** The instance that mounted last sets the status bar. */
export function ThemedStatusBar() {
  const { colors, colorScheme } = useTheme();
  return (
    <StatusBar
      barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      backgroundColor={colors.background}
    />
  );
}
