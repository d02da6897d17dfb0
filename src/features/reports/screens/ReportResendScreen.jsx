import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components';
import { ReportFallback } from '../components/ReportFallback';
import { ResendForm } from '../components/ResendForm';
import { useReport } from '../hooks/useReport';

export function ReportResendScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const query = useReport(route.params.reportId, {
    refetchOnMountOrArgChange: false,
  });
  const header = (
    <ScreenHeader title={t('resend.title')} onBack={navigation.goBack} />
  );
  return query.data ? (
    <ResendForm header={header} report={query.data} />
  ) : (
    <ReportFallback header={header} query={query} />
  );
}
