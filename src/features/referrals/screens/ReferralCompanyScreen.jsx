import { useTranslation } from 'react-i18next';

import { Notice, ScreenHeader } from '../../../components';
import { CompanyPicker } from '../../search';

export function ReferralCompanyScreen({ navigation }) {
  const { t } = useTranslation('referrals');
  return (
    <CompanyPicker
      header={
        <ScreenHeader
          title={t('form.chooseCompany')}
          onBack={navigation.goBack}
        />
      }
      onSelect={company =>
        navigation.popTo('ReferralForm', { company }, { merge: true })
      }
    >
      <Notice message={t('form.searchHint')} />
    </CompanyPicker>
  );
}
