import { useCompanyProfile, useRecordCompanyView } from '../../companies';
import { ProfilePlaceholder } from '../components/ProfilePlaceholder';
import { ProfileView } from '../components/ProfileView';

export function CompanyProfileScreen({ navigation, route }) {
  const { creditCode, tab, dimension, itemId } = route.params;
  const query = useCompanyProfile(creditCode, {
    refetchOnMountOrArgChange: true,
  });
  const { profile, dimensions, cachedAt, refetch } = query;
  useRecordCompanyView(profile);

  if (!dimensions) {
    return <ProfilePlaceholder query={query} onBack={navigation.goBack} />;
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
