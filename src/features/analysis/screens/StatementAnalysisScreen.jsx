import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AnalysisFallback } from '../components/AnalysisFallback';
import { AnalysisHero } from '../components/AnalysisHero';
import { AnalysisSections } from '../components/AnalysisSections';
import { useAnalysis } from '../hooks/useAnalysis';

// The result that Analyse has just received is not requested again.
const MAX_RESPONSE_AGE_SECONDS = 10;

export function StatementAnalysisScreen({ navigation, route }) {
  const { t } = useTranslation('analysis');
  const { statementId } = route.params;
  const isOnline = useIsOnline();
  const query = useAnalysis(statementId, {
    refetchOnMountOrArgChange: MAX_RESPONSE_AGE_SECONDS,
  });
  const { data: analysis, cachedAt } = query;
  const header = <ScreenHeader title={t('title')} onBack={navigation.goBack} />;

  if (!analysis) {
    return (
      <AnalysisFallback
        header={header}
        query={query}
        statementId={statementId}
      />
    );
  }

  const footer = (
    <BottomActionBar>
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('editItems')}
        onPress={() => navigation.popTo('StatementReview', { statementId })}
      />
      <Button
        icon={FilePlus}
        label={t('generateReport')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('ReportBuilder', { statementId })}
      />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {cachedAt !== null && (
        <OfflineBanner
          asOf={cachedAt}
          message={!isOnline && t('reports:builder.offline')}
        />
      )}
      <AnalysisHero analysis={analysis} />
      <AnalysisSections analysis={analysis} />
    </Screen>
  );
}
