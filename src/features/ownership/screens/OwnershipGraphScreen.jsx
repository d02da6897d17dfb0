import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import { CompanyFallback, useCompany } from '../../companies';
import { GraphExplorer } from '../components/graph/GraphExplorer';

export function OwnershipGraphScreen({ navigation, route }) {
  const { t } = useTranslation('ownership');
  const { creditCode, initialView } = route.params;
  const query = useCompany(creditCode);
  const profile = query.data;
  const header = (
    <ScreenHeader
      title={t('graph.title')}
      subtitle={profile?.name}
      onBack={navigation.goBack}
    />
  );

  return (
    <Screen scroll={!profile} header={header}>
      {profile ? (
        <GraphExplorer
          neighborhood={profile.ownership.neighborhood}
          cachedAt={query.cachedAt}
          initialView={initialView}
        />
      ) : (
        <CompanyFallback query={query} subject="company" />
      )}
    </Screen>
  );
}
