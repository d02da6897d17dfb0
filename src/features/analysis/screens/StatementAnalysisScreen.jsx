import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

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

// In a narrower window, the footer's labels wrap beside their icons.
const MIN_WIDTH_FOR_ICONS = 375;

export function StatementAnalysisScreen({ navigation, route }) {
  const { t } = useTranslation('analysis');
  const { statementId } = route.params;
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const query = useAnalysis(statementId);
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
        icon={hasIcons ? Pencil : undefined}
        label={t('editItems')}
        onPress={() => navigation.popTo('StatementReview', { statementId })}
      />
      <Button
        icon={hasIcons ? FilePlus : undefined}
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
