import { useNavigation } from '@react-navigation/native';

import { HeadOfficeCard } from '../../companies';
import { ControlCard, EquityCard } from '../../ownership';
import { CoverageGaps } from './CoverageGaps';
import { KeyFindings } from './KeyFindings';
import { Questions } from './Questions';
import { RedFlags } from './RedFlags';
import { ReportChanges } from './ReportChanges';
import { ReportOverview } from './ReportOverview';
import { ReportSections } from './ReportSections';
import { ReportSources } from './ReportSources';
import { ReportSummary } from './ReportSummary';
import { RiskTimeline } from './RiskTimeline';
import { ScoreBreakdown } from './ScoreBreakdown';
import { WordFileRow } from './WordFileRow';

export function FullReportBody({ report }) {
  const navigation = useNavigation();
  const { id: reportId, snapshot } = report;

  const openSection = (group, dimension) =>
    navigation.navigate('ReportSection', { reportId, group, dimension });
  const openEvidence = evidence =>
    navigation.navigate('ReportEvidence', { reportId, evidence });

  return (
    <>
      <ReportOverview report={report} />
      {snapshot.company.headOffice && (
        <HeadOfficeCard profile={snapshot.company} />
      )}
      <ScoreBreakdown snapshot={snapshot} />
      <KeyFindings snapshot={snapshot} onOpenEvidence={openEvidence} />
      <ReportSummary snapshot={snapshot} />
      <RedFlags snapshot={snapshot} onOpenSection={openSection} />
      <ReportChanges snapshot={snapshot} onOpenEvidence={openEvidence} />
      <Questions snapshot={snapshot} />
      {snapshot.ownership && (
        <>
          <EquityCard ownership={snapshot.ownership} />
          <ControlCard ownership={snapshot.ownership} />
        </>
      )}
      <RiskTimeline snapshot={snapshot} />
      <ReportSections snapshot={snapshot} onOpenSection={openSection} />
      <WordFileRow report={report} />
      <CoverageGaps snapshot={snapshot} />
      <ReportSources snapshot={snapshot} />
    </>
  );
}
