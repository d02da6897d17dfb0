import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, ScreenHeader } from '../../../components';
import { QueryFallback } from '../components/QueryFallback';
import { ReportContent } from '../components/ReportContent';
import { ReportProgress } from '../components/ReportProgress';
import { useReport } from '../hooks/useReport';
import { useReportDeletion } from '../hooks/useReportDeletion';
import { useReportFile } from '../hooks/useReportFile';

export function ReportDetailScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const query = useReport(route.params.reportId);
  const { data: report, cachedAt } = query;
  const file = useReportFile(report);
  const { requestDeletion, dialogProps } = useReportDeletion(() =>
    navigation.goBack(),
  );

  const hasSnapshot = Boolean(report?.snapshot ?? report?.financialSnapshot);
  const actions = report && (
    <>
      {hasSnapshot && (
        <IconButton
          icon={Share}
          label={t('file.share')}
          onPress={file.shareFile}
        />
      )}
      <IconButton
        icon={Trash}
        label={t('deletion.action')}
        onPress={() => requestDeletion(report)}
      />
    </>
  );
  const header = (
    <ScreenHeader
      title={t(
        report?.kind === 'financial' ? 'financial.title' : 'detail.title',
      )}
      onBack={navigation.goBack}
      right={actions}
    />
  );

  if (!report) return <QueryFallback header={header} query={query} />;
  return (
    <>
      {hasSnapshot ? (
        <ReportContent
          header={header}
          report={report}
          cachedAt={cachedAt}
          file={file}
        />
      ) : (
        <ReportProgress header={header} report={report} cachedAt={cachedAt} />
      )}
      <ConfirmDialog {...dialogProps} />
    </>
  );
}
