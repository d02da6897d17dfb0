import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../utils';
import { FactsStrip } from '../lists/FactsStrip';

/** Returns the labelled legal representative, capital and founding date. */
export function useCompanyFacts(company) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  return [
    { label: t('company.legalRep'), value: company.legalRep },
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
