import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsSignedIn } from '../store/slices/sessionSlice';
import { useTheme } from '../theme';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.backgroundScreen },
  };
}

export function RootNavigator() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const theme = useTheme();

  return (
    // The key discards the navigation state when the session changes.
    <NavigationContainer
      key={isSignedIn ? 'signed-in' : 'signed-out'}
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      {isSignedIn ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
