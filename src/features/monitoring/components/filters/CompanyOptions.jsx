import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { CompanyTile, ListGroup, ListRow } from '../../../../components';
import { useTheme } from '../../../../theme';

/** Lists the watched companies. The first row calls `onSelect(undefined)`. */
export function CompanyOptions({ watches, selectedCode, onSelect }) {
  const { t } = useTranslation('monitoring');
  const { colors } = useTheme();
  const createRowProps = creditCode => ({
    role: 'radio',
    'aria-checked': creditCode === selectedCode,
    showChevron: false,
    trailing: creditCode === selectedCode && (
      <Check size={18} color={colors.textBrand} />
    ),
    onPress: () => onSelect(creditCode),
  });

  return (
    <ListGroup>
      <ListRow
        title={t('filters.allCompanies')}
        {...createRowProps(undefined)}
      />
      {watches.map(({ company: { creditCode, name } }) => (
        <ListRow
          key={creditCode}
          title={name}
          leading={
            <CompanyTile name={name} creditCode={creditCode} size={30} />
          }
          {...createRowProps(creditCode)}
        />
      ))}
    </ListGroup>
  );
}
