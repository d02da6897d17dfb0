import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, CompanyTile, ListRow } from '../../../components';
import { useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';

/** `reason` says why `company` is offered. A watched company cannot be selected. */
export function CandidateRow({ company, entryKey, reason, isWatched, batch }) {
  const { t } = useTranslation('watchlist');
  const { colors } = useTheme();
  const { getLabel } = useFormatters();
  const { creditCode, name, province } = company;
  const facts = [
    province && getLabel(province),
    company.legalRep,
    t(`common:companyStatus.${company.status}`),
  ];
  const rowProps = {
    title: name,
    subtitle: [
      creditCode,
      facts.filter(Boolean).join(' · '),
      isWatched ? t('groups.watched') : reason,
    ]
      .filter(Boolean)
      .join('\n'),
    leading: <CompanyTile name={name} creditCode={creditCode} size={36} />,
  };

  if (isWatched)
    return (
      <ListRow
        trailing={<Bell size={20} color={colors.textBrand} />}
        {...rowProps}
      />
    );
  return (
    <CheckboxRow
      checked={Boolean(batch.findChoice(company, entryKey))}
      disabled={batch.creation.isLoading}
      onChange={() => batch.toggleCompany(company, entryKey)}
      {...rowProps}
    />
  );
}
