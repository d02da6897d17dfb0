import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccountSync } from '../features/account/hooks/useAccountSync';
import { EditAccountScreen } from '../features/account/screens/EditAccountScreen';
import { CompanyProfileScreen } from '../features/companies/screens/CompanyProfileScreen';
import { DimensionRecordsScreen } from '../features/companies/screens/DimensionRecordsScreen';
import { RecordDetailScreen } from '../features/companies/screens/RecordDetailScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

/** Holds the tabs and the screens that cover the tab bar. */
export function SignedInStack() {
  useAccountSync();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="EditAccount" component={EditAccountScreen} />
      <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <Stack.Screen
        name="DimensionRecords"
        component={DimensionRecordsScreen}
      />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
    </Stack.Navigator>
  );
}
