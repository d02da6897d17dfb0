import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindConnectionQuery } from '../../../api';
import {
  Button,
  Card,
  CompanyTile,
  EmptyState,
  ListRow,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../components';
import { useCompany } from '../../companies';
import { CompanyPicker } from '../../search';
import { ConnectionResult } from '../components/ConnectionResult';
import { getQueryData, QueryStatus } from '../components/QueryStatus';

function ConnectionView({ header, creditCode, otherCompany, onChange }) {
  const { t } = useTranslation('connections');
  const query = useFindConnectionQuery(
    { creditCode, otherCreditCode: otherCompany.creditCode },
    { refetchOnMountOrArgChange: true },
  );
  const connection = getQueryData(query);
  return (
    <Screen scroll header={header}>
      <Card padded={false}>
        <ListRow
          leading={<CompanyTile size={36} {...otherCompany} />}
          title={otherCompany.name}
          subtitle={t('connection.otherCompany')}
          trailing={
            <Button
              variant="link"
              label={t('connection.change')}
              onPress={onChange}
            />
          }
        />
      </Card>
      <QueryStatus query={query} subject="connection" />
      {connection && <ConnectionResult connection={connection} />}
    </Screen>
  );
}

export function FindConnectionScreen({ navigation, route }) {
  const { t } = useTranslation('connections');
  const { creditCode } = route.params;
  const company = useCompany(creditCode);
  const [otherCompany, setOtherCompany] = useState(null);

  function selectCompany(company) {
    if (company.creditCode === creditCode) {
      showToast({ type: 'info', message: t('connection.sameCompany') });
    } else {
      setOtherCompany(company);
    }
  }

  const header = (
    <ScreenHeader
      title={t('connection.title')}
      subtitle={company.data?.name ?? creditCode}
      onBack={navigation.goBack}
    />
  );

  return otherCompany ? (
    <ConnectionView
      header={header}
      creditCode={creditCode}
      otherCompany={otherCompany}
      onChange={() => setOtherCompany(null)}
    />
  ) : (
    <CompanyPicker
      header={header}
      placeholder={t('connection.placeholder')}
      currentCreditCode={creditCode}
      onSelect={selectCompany}
    >
      <EmptyState
        icon={Route}
        title={t('connection.guide.title')}
        message={t('connection.guide.message')}
      />
    </CompanyPicker>
  );
}
