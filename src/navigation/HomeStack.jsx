import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HomeScreen } from '../features/home/screens/HomeScreen';

const Stack = createNativeStackNavigator();

/** Holds the Home tab's screens, which keep the tab bar visible. */
export function HomeStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
    </Stack.Navigator>
  );
}
