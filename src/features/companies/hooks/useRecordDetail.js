import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { findDimension, UNKNOWN_DIMENSION_ERROR } from '../dimensions';
import { useCatalogue } from './useCatalogue';
import { useCompany } from './useCompany';

/** Prefers the API's answer to a cached `params.record`, once there is one. */
function selectRecord(params, query) {
  const isAnswered = query.data
    ? query.cachedAt === null
    : query.error?.status === 404;
  return params.record && !isAnswered
    ? { record: params.record, cachedAt: params.cachedAt ?? null }
    : { record: query.data, cachedAt: query.cachedAt };
}

/**
 * Completes the RecordDetail route's `params`. A `record` without `cachedAt` is
 * never refetched, since it may come from an immutable report snapshot.
 */
export function useRecordDetail(params) {
  const { creditCode, dimension, itemId } = params;
  const hasCurrentRecord = Boolean(params.record) && !params.cachedAt;
  const catalogue = useCatalogue({ skip: Boolean(params.description) });
  const recordQuery = useCachedQuery(
    api.endpoints.getRecord,
    { creditCode, dimension, itemId },
    { skip: hasCurrentRecord },
  );
  const companyQuery = useCompany(creditCode, {
    skip: Boolean(params.companyName),
  });
  const description =
    params.description ?? findDimension(catalogue.data?.items, dimension);
  const isUnknownDimension = catalogue.data && !description;

  function refetch() {
    if (!params.description) catalogue.refetch();
    if (!hasCurrentRecord) recordQuery.refetch();
  }

  return {
    ...selectRecord(params, recordQuery),
    company: {
      creditCode,
      name: params.companyName ?? companyQuery.data?.name,
      ownership: companyQuery.data?.ownership,
    },
    description,
    error: isUnknownDimension
      ? UNKNOWN_DIMENSION_ERROR
      : (recordQuery.error ?? catalogue.error),
    isFetching: recordQuery.isFetching || catalogue.isFetching,
    refetch,
  };
}
