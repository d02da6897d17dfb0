import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components';
import { CompanyPicker } from '../../search/components/CompanyPicker';
import { SourceStep } from '../components/upload/SourceStep';
import { WatchedCompanies } from '../components/upload/WatchedCompanies';

export function NewStatementScreen({ navigation, route }) {
  const { t } = useTranslation('statements');
  const [creditCode, setCreditCode] = useState(route.params?.creditCode);
  const [selectedName, setSelectedName] = useState();

  function selectCompany(company) {
    setCreditCode(company.creditCode);
    setSelectedName(company.name);
  }

  const header = (
    <ScreenHeader
      title={t('new.title')}
      subtitle={t(creditCode ? 'new.sourceStep' : 'new.companyStep')}
      onBack={navigation.goBack}
    />
  );

  return creditCode ? (
    <SourceStep
      header={header}
      creditCode={creditCode}
      selectedName={selectedName}
      onChangeCompany={() => setCreditCode(undefined)}
    />
  ) : (
    <CompanyPicker header={header} onSelect={selectCompany}>
      <WatchedCompanies onSelect={selectCompany} />
    </CompanyPicker>
  );
}
