import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, ScreenHeader } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ReportContent } from '../components/ReportContent';
import { ReportFallback } from '../components/ReportFallback';
import { ReportProgress } from '../components/ReportProgress';
import { useReport } from '../hooks/useReport';
import { useReportDeletion } from '../hooks/useReportDeletion';
import { useReportFile } from '../hooks/useReportFile';
import { isReady } from '../utils/lifecycle';

// The report that the Report Builder has just received is not requested again.
const MAX_RESPONSE_AGE_SECONDS = 10;

function LoadedReport({ report, cachedAt, navigation }) {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();
  const file = useReportFile(report);
  const { requestDeletion, dialogProps } = useReportDeletion(navigation.goBack);

  const header = (
    <ScreenHeader
      title={t(
        report.kind === 'financial' ? 'financial.title' : 'detail.title',
      )}
      onBack={navigation.goBack}
      right={
        <>
          {isReady(report) && (
            <IconButton
              icon={Share}
              label={t('file.share')}
              disabled={!file.isAvailable}
              onPress={file.shareFile}
            />
          )}
          <IconButton
            icon={Trash}
            label={t('deletion.action')}
            disabled={!isOnline}
            onPress={() => requestDeletion(report)}
          />
        </>
      }
    />
  );
  const screenProps = { header, report, cachedAt };

  return (
    <>
      {isReady(report) ? (
        <ReportContent {...screenProps} file={file} />
      ) : (
        <ReportProgress {...screenProps} />
      )}
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

export function ReportDetailScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const query = useReport(route.params.reportId, {
    refetchOnMountOrArgChange: MAX_RESPONSE_AGE_SECONDS,
  });
  return query.data ? (
    <LoadedReport
      report={query.data}
      cachedAt={query.cachedAt}
      navigation={navigation}
    />
  ) : (
    <ReportFallback
      header={
        <ScreenHeader title={t('detail.title')} onBack={navigation.goBack} />
      }
      query={query}
    />
  );
}
