import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAccountSync } from '../features/account/hooks/useAccountSync';
import { DeleteAccountScreen } from '../features/account/screens/DeleteAccountScreen';
import { EditAccountScreen } from '../features/account/screens/EditAccountScreen';
import { FeedbackScreen } from '../features/account/screens/FeedbackScreen';
import { NotificationSettingsScreen } from '../features/account/screens/NotificationSettingsScreen';
import { StatementAnalysisScreen } from '../features/analysis/screens/StatementAnalysisScreen';
import { CompanyProfileScreen } from '../features/companyProfile/screens/CompanyProfileScreen';
import { DimensionRecordsScreen } from '../features/companies/screens/DimensionRecordsScreen';
import { RecordDetailScreen } from '../features/companies/screens/RecordDetailScreen';
import { FindConnectionScreen } from '../features/connections/screens/FindConnectionScreen';
import { PersonScreen } from '../features/connections/screens/PersonScreen';
import { ArticleImagesScreen } from '../features/learning/screens/ArticleImagesScreen';
import { ArticleScreen } from '../features/learning/screens/ArticleScreen';
import { BookmarksScreen } from '../features/learning/screens/BookmarksScreen';
import { LiveSessionScreen } from '../features/learning/screens/LiveSessionScreen';
import {
  useEventStream,
  usePushNavigation,
  usePushRegistration,
} from '../features/notifications';
import { OwnershipGraphScreen } from '../features/ownership/screens/OwnershipGraphScreen';
import { ReferralCompanyScreen } from '../features/referrals/screens/ReferralCompanyScreen';
import { ReferralDetailScreen } from '../features/referrals/screens/ReferralDetailScreen';
import { ReferralFormScreen } from '../features/referrals/screens/ReferralFormScreen';
import { ReferralsScreen } from '../features/referrals/screens/ReferralsScreen';
import { ReportBuilderScreen } from '../features/reports/screens/ReportBuilderScreen';
import { ReportDetailScreen } from '../features/reports/screens/ReportDetailScreen';
import { ReportEvidenceScreen } from '../features/reports/screens/ReportEvidenceScreen';
import { ReportResendScreen } from '../features/reports/screens/ReportResendScreen';
import { ReportSectionScreen } from '../features/reports/screens/ReportSectionScreen';
import { NewStatementScreen } from '../features/statements/screens/NewStatementScreen';
import { StatementCameraScreen } from '../features/statements/screens/StatementCameraScreen';
import { StatementReviewScreen } from '../features/statements/screens/StatementReviewScreen';
import { StatementsScreen } from '../features/statements/screens/StatementsScreen';
import { AddWatchesScreen } from '../features/watchlist/screens/AddWatchesScreen';
import { WatchListScreen } from '../features/watchlist/screens/WatchListScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

/** Holds the tabs and the screens that cover the tab bar. */
export function SignedInStack() {
  useAccountSync();
  useEventStream();
  usePushNavigation();
  usePushRegistration();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="EditAccount" component={EditAccountScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <Stack.Screen
        name="DimensionRecords"
        component={DimensionRecordsScreen}
      />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen
        name="OwnershipGraph"
        component={OwnershipGraphScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="FindConnection" component={FindConnectionScreen} />
      <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen name="ReportEvidence" component={ReportEvidenceScreen} />
      <Stack.Screen name="ReportResend" component={ReportResendScreen} />
      <Stack.Screen name="ReportSection" component={ReportSectionScreen} />
      <Stack.Screen
        name="StatementAnalysis"
        component={StatementAnalysisScreen}
      />
      <Stack.Screen name="WatchList" component={WatchListScreen} />
      <Stack.Screen name="AddWatches" component={AddWatchesScreen} />
      <Stack.Screen name="NewStatement" component={NewStatementScreen} />
      <Stack.Screen name="StatementCamera" component={StatementCameraScreen} />
      <Stack.Screen name="StatementReview" component={StatementReviewScreen} />
      <Stack.Screen name="Statements" component={StatementsScreen} />
      <Stack.Screen name="ReferralCompany" component={ReferralCompanyScreen} />
      <Stack.Screen name="ReferralDetail" component={ReferralDetailScreen} />
      <Stack.Screen name="ReferralForm" component={ReferralFormScreen} />
      <Stack.Screen name="Referrals" component={ReferralsScreen} />
      <Stack.Screen
        name="Article"
        component={ArticleScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="ArticleImages"
        component={ArticleImagesScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
      <Stack.Screen name="LiveSession" component={LiveSessionScreen} />
    </Stack.Navigator>
  );
}
