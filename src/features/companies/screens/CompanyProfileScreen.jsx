import { useRecordCompanyView } from '../../home/hooks/useRecentCompanies';
import { ProfilePlaceholder } from '../components/profile/ProfilePlaceholder';
import { ProfileView } from '../components/profile/ProfileView';
import { useCompanyProfile } from '../hooks/useCompanyProfile';

export function CompanyProfileScreen({ navigation, route }) {
  const { creditCode, tab, dimension, itemId } = route.params;
  const { profile, dimensions, cachedAt, error, refetch } =
    useCompanyProfile(creditCode);
  useRecordCompanyView(profile);

  if (!dimensions) {
    return (
      <ProfilePlaceholder
        error={error}
        onRetry={refetch}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ProfileView
      key={[creditCode, tab, dimension, itemId].join('/')}
      profile={profile}
      dimensions={dimensions}
      cachedAt={cachedAt}
      initial={{ tab, dimension, itemId }}
      onRefresh={refetch}
      onBack={navigation.goBack}
    />
  );
}
