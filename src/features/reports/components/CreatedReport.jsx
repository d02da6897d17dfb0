import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useReport } from '../hooks/useReport';
import { isReady } from '../utils/lifecycle';
import { ReportFallback } from './ReportFallback';
import { ReportProgress } from './ReportProgress';

// Most reports are ready in under a second, before the first regular poll.
const FIRST_POLL_DELAY_MS = 900;

/** Shows the progress of `createdReport`, then replaces the screen with its detail. */
export function CreatedReport({ header, createdReport }) {
  const navigation = useNavigation();
  const reportId = createdReport.id;
  const query = useReport(reportId, { assumedResponse: createdReport });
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

  // After any other failure, the next poll can still succeed.
  return error?.status === 404 ? (
    <ReportFallback header={header} query={query} />
  ) : (
    <ReportProgress header={header} report={report} cachedAt={cachedAt} />
  );
}
