import { useTranslation } from 'react-i18next';

import { useGetPersonQuery } from '../../../api';
import { Screen, ScreenHeader } from '../../../components';
import { PersonDetails } from '../components/PersonDetails';
import { getQueryData, QueryStatus } from '../components/QueryStatus';

export function PersonScreen({ navigation, route }) {
  const { t } = useTranslation('connections');
  const { creditCode, name } = route.params;
  const query = useGetPersonQuery(
    { creditCode, name },
    { refetchOnMountOrArgChange: true },
  );
  const person = getQueryData(query);
  const status = <QueryStatus query={query} subject="person" />;
  const header = (
    <ScreenHeader
      title={name}
      subtitle={t('kinds.person')}
      onBack={navigation.goBack}
    />
  );

  return (
    <Screen scroll={!person} header={header}>
      {person ? <PersonDetails person={person} banner={status} /> : status}
    </Screen>
  );
}
