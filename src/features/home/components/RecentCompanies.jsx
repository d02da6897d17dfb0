import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CompanyTile,
  ExpandButton,
  ListGroup,
  ListRow,
} from '../../../components';
import { useFormatters } from '../../../utils';
import { ClearableSectionTitle } from '../../search';
import { useCollapsedList } from '../hooks/useCollapsedList';

export function RecentCompanies({ companies, onSelect, onClear }) {
  const { t } = useTranslation('home');
  const { formatRelativeDateTime } = useFormatters();
  const { visibleItems, toggleProps } = useCollapsedList(companies);

  return (
    <View>
      <ClearableSectionTitle
        title={t('recent.title')}
        clearLabel={t('recent.clear')}
        onClear={onClear}
      />
      <ListGroup>
        {visibleItems.map(({ id, name, viewedAt }) => (
          <ListRow
            key={id}
            leading={<CompanyTile name={name} creditCode={id} size={36} />}
            title={name}
            subtitle={formatRelativeDateTime(viewedAt)}
            onPress={() => onSelect(id)}
          />
        ))}
        {toggleProps && <ExpandButton {...toggleProps} />}
      </ListGroup>
    </View>
  );
}
