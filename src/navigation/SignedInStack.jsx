import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccountSync } from '../features/account/hooks/useAccountSync';
import { EditAccountScreen } from '../features/account/screens/EditAccountScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

/** Holds the tabs and the screens that cover the tab bar. */
export function SignedInStack() {
  useAccountSync();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="EditAccount" component={EditAccountScreen} />
    </Stack.Navigator>
  );
}
