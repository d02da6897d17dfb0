import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CompanyTile, ListGroup, ListRow } from '../../../components';
import { useFormatters } from '../../../utils';
import { ClearableSectionTitle } from '../../search/components/ClearableSectionTitle';

const COLLAPSED_COUNT = 4;

export function RecentCompanies({ companies, onSelect, onClear }) {
  const { t } = useTranslation('home');
  const { formatRelativeDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCompanies = isExpanded
    ? companies
    : companies.slice(0, COLLAPSED_COUNT);

  return (
    <View>
      <ClearableSectionTitle
        title={t('recent.title')}
        clearLabel={t('recent.clear')}
        onClear={onClear}
      />
      <ListGroup>
        {visibleCompanies.map(({ id, name, viewedAt }) => (
          <ListRow
            key={id}
            leading={<CompanyTile name={name} creditCode={id} size={36} />}
            title={name}
            subtitle={formatRelativeDateTime(viewedAt)}
            onPress={() => onSelect(id)}
          />
        ))}
        {companies.length > COLLAPSED_COUNT && (
          <Button
            variant="link"
            label={
              isExpanded
                ? t('recent.showFewer')
                : t('recent.showAll', { total: companies.length })
            }
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </View>
  );
}
