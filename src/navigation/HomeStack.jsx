import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HomeScreen } from '../features/home/screens/HomeScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';

const Stack = createNativeStackNavigator();

/** Holds the Home tab's screens, which keep the tab bar visible. */
export function HomeStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
