import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';

import {
  CompanyTile,
  ExpandableCard,
  ListRow,
  Notice,
  SkeletonList,
} from '../../../../components';
import { useWatchList } from '../../../monitoring';

const COLLAPSED_COMPANY_COUNT = 6;

export function WatchedCompanies({ onSelect }) {
  const { t } = useTranslation('statements');
  const { data, isLoading } = useWatchList();
  if (isLoading) return <SkeletonList count={2} />;
  if (!data?.items.length) {
    return <Notice icon={Building} message={t('new.searchHint')} />;
  }
  return (
    <ExpandableCard
      title={t('new.watched')}
      items={data.items}
      collapsedCount={COLLAPSED_COMPANY_COUNT}
      renderItem={({ companyCode: creditCode, company: { name } }) => (
        <ListRow
          key={creditCode}
          title={name}
          subtitle={creditCode}
          leading={
            <CompanyTile name={name} creditCode={creditCode} size={36} />
          }
          onPress={() => onSelect({ creditCode, name })}
        />
      )}
    />
  );
}
