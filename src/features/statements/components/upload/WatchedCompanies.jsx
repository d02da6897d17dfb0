import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';

import {
  CompanyTile,
  ListGroup,
  ListRow,
  Notice,
  SectionTitle,
  SkeletonList,
} from '../../../../components';
import { useWatchList } from '../../../monitoring';

export function WatchedCompanies({ onSelect }) {
  const { t } = useTranslation('statements');
  const { data, isLoading } = useWatchList();
  if (isLoading) return <SkeletonList count={2} />;
  if (!data?.items.length)
    return <Notice icon={Building} message={t('new.searchHint')} />;
  return (
    <>
      <SectionTitle title={t('new.watched')} />
      <ListGroup>
        {data.items.map(({ companyCode, company }) => (
          <ListRow
            key={companyCode}
            title={company.name}
            subtitle={companyCode}
            leading={
              <CompanyTile
                name={company.name}
                creditCode={companyCode}
                size={36}
              />
            }
            onPress={() =>
              onSelect({ creditCode: companyCode, name: company.name })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
