import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { ScreenHeader } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { AnalysisFallback, useAnalysis } from '../../analysis';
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

function FullReportForm({ creditCode, header, onCreated }) {
  const { t } = useTranslation('reports');
  const query = useCachedQuery(
    api.endpoints.getCompany,
    { creditCode },
    { refetchOnMountOrArgChange: false },
  );
  return query.data ? (
    <ReportForm header={header} company={query.data} onCreated={onCreated} />
  ) : (
    <QueryFallback
      header={header}
      query={query}
      message={t('builder.companyUnavailable')}
    />
  );
}

function FinancialReportForm({ statementId, header, onCreated }) {
  const query = useAnalysis(statementId);
  if (!query.data) {
    return (
      <AnalysisFallback
        header={header}
        query={query}
        statementId={statementId}
      />
    );
  }
  const { companyCode, companyName, period } = query.data;
  return (
    <ReportForm
      header={header}
      company={{ creditCode: companyCode, name: companyName }}
      statement={{ id: statementId, period }}
      onCreated={onCreated}
    />
  );
}

/** The route takes `creditCode` for a full report, or `statementId` for a financial one. */
export function ReportBuilderScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const { creditCode, statementId } = route.params;
  const [createdReport, setCreatedReport] = useState(null);
  const header = (
    <ScreenHeader
      title={t(statementId ? 'financial.builderTitle' : 'builder.title')}
      onBack={navigation.goBack}
    />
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
  const formProps = { header, onCreated: setCreatedReport };
  return statementId ? (
    <FinancialReportForm statementId={statementId} {...formProps} />
  ) : (
    <FullReportForm creditCode={creditCode} {...formProps} />
  );
}
