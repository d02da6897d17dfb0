import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils';
import { FactsStrip } from '../lists/FactsStrip';

/** Returns the labelled legal representative, capital and founding date. */
export function useCompanyFacts(company) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  return [
    {
      // A branch is not a legal person, so it has a person in charge instead.
      label: t(
        company.isBranch ? 'company.personInCharge' : 'company.legalRep',
      ),
      value: company.legalRep,
    },
    {
      label: t('company.registeredCapital'),
      value: formatMoney(company.registeredCapital, company.capitalCurrency),
    },
    { label: t('company.foundedOn'), value: formatDate(company.foundedOn) },
  ];
}

export function CompanyFacts({ company, ...stripProps }) {
  return <FactsStrip facts={useCompanyFacts(company)} {...stripProps} />;
}
