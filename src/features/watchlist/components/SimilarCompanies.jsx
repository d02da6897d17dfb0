import { useTranslation } from 'react-i18next';

import { useSearchCompaniesQuery } from '../../../api';
import { Button, ListRow } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { CandidateRow } from './CandidateRow';

const MAX_SUGGESTION_COUNT = 3;

/** Offers the first search results for `name`. None starts selected. */
export function SimilarCompanies({ name, entryKey, watchedCodes, batch }) {
  const { t } = useTranslation('watchlist');
  const isOnline = useIsOnline();
  const { currentData, error, isFetching, refetch } = useSearchCompaniesQuery({
    query: name,
  });

  if (!currentData && !isOnline)
    return <ListRow title={t('similar.offline')} />;
  if (!currentData?.items.length) {
    const emptyState = error ? 'failed' : 'none';
    return (
      <ListRow
        title={t(`similar.${isFetching ? 'loading' : emptyState}`)}
        trailing={
          error && (
            <Button
              compact
              variant="link"
              label={t('common:actions.retry')}
              onPress={refetch}
            />
          )
        }
      />
    );
  }
  return currentData.items
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(company => (
      <CandidateRow
        key={company.creditCode}
        company={company}
        entryKey={entryKey}
        reason={t('similar.reason')}
        isWatched={watchedCodes.has(company.creditCode)}
        batch={batch}
      />
    ));
}
