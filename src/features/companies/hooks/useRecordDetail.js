import { api } from '../../../api';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { findDimension, UNKNOWN_DIMENSION_ERROR } from '../dimensions';
import { useCatalogue } from './useCatalogue';

/**
 * Completes the RecordDetail route's `params`. A `record` in them is never
 * refetched, since it may come from an immutable report snapshot.
 */
export function useRecordDetail(params) {
  const { creditCode, dimension, itemId } = params;
  const catalogue = useCatalogue({ skip: Boolean(params.description) });
  const recordQuery = useCachedQuery(
    api.endpoints.getRecord,
    { creditCode, dimension, itemId },
    { skip: Boolean(params.record) },
  );
  const companyQuery = useCachedQuery(
    api.endpoints.getCompany,
    { creditCode },
    { skip: Boolean(params.companyName), refetchOnMountOrArgChange: false },
  );
  const description =
    params.description ?? findDimension(catalogue.data?.items, dimension);
  const isUnknownDimension = catalogue.data && !description;

  function refetch() {
    if (!params.description) catalogue.refetch();
    if (!params.record) recordQuery.refetch();
  }

  return {
    company: {
      creditCode,
      name: params.companyName ?? companyQuery.data?.name,
      ownership: companyQuery.data?.ownership,
    },
    description,
    record: params.record ?? recordQuery.data,
    cachedAt: params.cachedAt ?? recordQuery.cachedAt,
    error: isUnknownDimension
      ? UNKNOWN_DIMENSION_ERROR
      : (recordQuery.error ?? catalogue.error),
    refetch,
  };
}
