import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useTheme } from '../../../theme';

const HERO_HEIGHT = 108;

/** The screen for a `useAnalysis` result that has no data. */
export function AnalysisFallback({ header, query, statementId }) {
  const { t } = useTranslation('analysis');
  const { radii } = useTheme();
  const navigation = useNavigation();

  function renderContent() {
    if (query.isOutdated) {
      return (
        <EmptyState
          icon={Pencil}
          title={t('outdated.title')}
          message={t('outdated.message')}
          actionLabel={t('outdated.action')}
          onAction={() => navigation.popTo('StatementReview', { statementId })}
        />
      );
    }
    if (query.error) {
      return (
        <ErrorState
          error={query.error}
          namespace="analysis"
          onRetry={query.refetch}
        />
      );
    }
    return (
      <>
        <Skeleton width="100%" height={HERO_HEIGHT} radius={radii.hero} />
        <SkeletonList />
      </>
    );
  }

  return (
    <Screen scroll header={header}>
      {renderContent()}
    </Screen>
  );
}
