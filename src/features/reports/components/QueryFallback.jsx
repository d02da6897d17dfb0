import { ErrorState, Screen, SkeletonList } from '../../../components';

/** The screen for a `useCachedQuery` result that has no data. */
export function QueryFallback({ header, query, message }) {
  return (
    <Screen scroll header={header}>
      {query.error ? (
        <ErrorState
          error={query.error}
          message={message}
          namespace="reports"
          onRetry={query.refetch}
        />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
