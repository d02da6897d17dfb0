import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components';
import { CompanyPicker } from '../../search/components/CompanyPicker';
import { SourceStep } from '../components/upload/SourceStep';
import { WatchedCompanies } from '../components/upload/WatchedCompanies';

/** With `onCancel`, going back calls it instead of leaving the screen. */
function CompanyStep({ header, onSelect, onCancel }) {
  usePreventRemove(Boolean(onCancel), () => onCancel());
  return (
    <CompanyPicker header={header} onSelect={onSelect}>
      <WatchedCompanies onSelect={onSelect} />
    </CompanyPicker>
  );
}

export function NewStatementScreen({ navigation, route }) {
  const { t } = useTranslation('statements');
  const creditCode = route.params?.creditCode;
  const [company, setCompany] = useState(creditCode ? { creditCode } : null);
  const [isChoosingCompany, setIsChoosingCompany] = useState(!creditCode);

  function selectCompany(selectedCompany) {
    setCompany(selectedCompany);
    setIsChoosingCompany(false);
  }

  const header = (
    <ScreenHeader
      title={t('new.title')}
      subtitle={t(isChoosingCompany ? 'new.companyStep' : 'new.sourceStep')}
      onBack={navigation.goBack}
    />
  );

  return isChoosingCompany ? (
    <CompanyStep
      header={header}
      onSelect={selectCompany}
      onCancel={company && (() => setIsChoosingCompany(false))}
    />
  ) : (
    <SourceStep
      header={header}
      company={company}
      onChangeCompany={() => setIsChoosingCompany(true)}
    />
  );
}
