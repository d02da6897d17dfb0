import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback, Screen } from '../../../components';
import { AnalysisSkeleton } from './AnalysisSkeleton';

/** The screen for a `useAnalysis` result that has no data. */
export function AnalysisFallback({ header, query, statementId }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  return (
    <Screen scroll header={header}>
      {query.isOutdated ? (
        <EmptyState
          icon={Pencil}
          title={t('outdated.title')}
          message={t('outdated.message')}
          actionLabel={t('outdated.action')}
          onAction={() => navigation.popTo('StatementReview', { statementId })}
        />
      ) : (
        <QueryFallback
          query={query}
          notFound={{
            title: t('statements:notFound.title'),
            message: t('statements:notFound.message'),
          }}
          skeleton={<AnalysisSkeleton />}
        />
      )}
    </Screen>
  );
}
