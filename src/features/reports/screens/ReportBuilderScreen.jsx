import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { QueryFallbackScreen, ScreenHeader } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { AnalysisFallback, useAnalysis } from '../../analysis';
import { CreatedReport } from '../components/CreatedReport';
import { ReportForm } from '../components/ReportForm';

// The previous screen has loaded the company or the analysis.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

function FullReportForm({ creditCode, header, onCreated }) {
  const { t } = useTranslation('reports');
  const query = useCachedQuery(
    api.endpoints.getCompany,
    { creditCode },
    QUERY_OPTIONS,
  );
  return query.data ? (
    <ReportForm header={header} company={query.data} onCreated={onCreated} />
  ) : (
    <QueryFallbackScreen
      header={header}
      query={query}
      namespace="reports"
      errorTitle={t('builder.companyUnavailable')}
      offlineMessage={t('builder.offline')}
    />
  );
}

function FinancialReportForm({ statementId, header, onCreated }) {
  const query = useAnalysis(statementId, QUERY_OPTIONS);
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
    return <CreatedReport header={header} createdReport={createdReport} />;
  }
  const formProps = { header, onCreated: setCreatedReport };
  return statementId ? (
    <FinancialReportForm statementId={statementId} {...formProps} />
  ) : (
    <FullReportForm creditCode={creditCode} {...formProps} />
  );
}
