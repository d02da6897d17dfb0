import { useTranslation } from 'react-i18next';

import { CheckboxRow, CompanyTile, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';

/** `reason` says why `company` is offered. A watched company cannot be selected. */
export function CandidateRow({ company, entryKey, reason, isWatched, batch }) {
  const { t } = useTranslation('watchlist');
  const { getLabel } = useFormatters();
  const { creditCode, name, province } = company;
  const facts = [
    province && getLabel(province),
    company.legalRep,
    t(`common:companyStatus.${company.status}`),
  ];
  const rowProps = {
    title: name,
    subtitle: [creditCode, facts.filter(Boolean).join(' · '), reason]
      .filter(Boolean)
      .join('\n'),
    leading: <CompanyTile name={name} creditCode={creditCode} size={36} />,
  };

  if (isWatched)
    return <ListRow value={t('monitoring:watch.tag')} {...rowProps} />;
  return (
    <CheckboxRow
      checked={Boolean(batch.findChoice(company, entryKey))}
      disabled={batch.creation.isLoading}
      onChange={() => batch.toggleCompany(company, entryKey)}
      {...rowProps}
    />
  );
}
