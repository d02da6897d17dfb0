import { AnalysisHero, AnalysisSections } from '../../analysis';
import { ReportSummary } from './ReportSummary';
import { StatementItems } from './StatementItems';

export function FinancialReportBody({ report }) {
  const snapshot = report.financialSnapshot;
  return (
    <>
      <AnalysisHero analysis={snapshot.analysis} />
      <ReportSummary snapshot={snapshot} />
      <AnalysisSections analysis={snapshot.analysis} />
      <StatementItems analysis={snapshot.analysis} />
    </>
  );
}
