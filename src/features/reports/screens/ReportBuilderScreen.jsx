import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { ScreenHeader } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { QueryFallback } from '../components/QueryFallback';
import { ReportForm } from '../components/ReportForm';
import { ReportProgress } from '../components/ReportProgress';
import { useReport } from '../hooks/useReport';
import { isReady } from '../utils/lifecycle';

// Most reports are ready in under a second, before the first regular poll.
const FIRST_POLL_DELAY_MS = 900;

function CreatedReport({ header, createdReport, navigation }) {
  const reportId = createdReport.id;
  const query = useReport(reportId);
  const { data: report = createdReport, cachedAt, error, refetch } = query;
  const isReportReady = isReady(report);

  useEffect(() => {
    if (isReportReady) {
      navigation.replace('ReportDetail', { reportId });
      return undefined;
    }
    const timer = setTimeout(refetch, FIRST_POLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReportReady, navigation, refetch, reportId]);

  return error ? (
    <QueryFallback header={header} query={query} />
  ) : (
    <ReportProgress header={header} report={report} cachedAt={cachedAt} />
  );
}

export function ReportBuilderScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const { creditCode } = route.params;
  const [createdReport, setCreatedReport] = useState(null);
  const companyQuery = useCachedQuery(
    api.endpoints.getCompany,
    { creditCode },
    { refetchOnMountOrArgChange: false },
  );
  const header = (
    <ScreenHeader title={t('builder.title')} onBack={navigation.goBack} />
  );

  if (createdReport) {
    return (
      <CreatedReport
        header={header}
        createdReport={createdReport}
        navigation={navigation}
      />
    );
  }
  if (!companyQuery.data) {
    return (
      <QueryFallback
        header={header}
        query={companyQuery}
        message={t('builder.companyUnavailable')}
      />
    );
  }
  return (
    <ReportForm
      header={header}
      company={companyQuery.data}
      onCreated={setCreatedReport}
    />
  );
}
