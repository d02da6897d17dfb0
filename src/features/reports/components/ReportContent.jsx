import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import FileDown from 'lucide-react-native/icons/file-down';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { HeadOfficeCard } from '../../companies';
import { ControlCard, EquityCard } from '../../ownership';
import { getReportStatus } from '../utils/lifecycle';
import { CoverageGaps } from './CoverageGaps';
import { KeyFindings } from './KeyFindings';
import { MailFailure } from './MailFailure';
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

/** The screen for a report that has a snapshot. `file` is from `useReportFile`. */
export function ReportContent({ header, report, cachedAt, file }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: reportId, snapshot } = report;
  const status = getReportStatus(report);

  const openResend = () => navigation.navigate('ReportResend', { reportId });
  const openSection = (group, dimension) =>
    navigation.navigate('ReportSection', { reportId, group, dimension });
  const openEvidence = evidence =>
    navigation.navigate('ReportEvidence', { reportId, evidence });
  const openCompany = () =>
    navigation.navigate('CompanyProfile', { creditCode: report.companyCode });

  const footer = (
    <BottomActionBar
      note={
        status !== 'notSent' && t(`detail.${status}`, { email: report.emailTo })
      }
    >
      <Button
        variant="secondary"
        icon={Mail}
        label={t('resend.action')}
        disabled={!isOnline || status === 'sending'}
        onPress={openResend}
      />
      <Button
        icon={FileDown}
        label={t('file.open')}
        loading={file.pendingAction !== null}
        onPress={file.openFile}
      />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {cachedAt !== null && (
        <OfflineBanner
          asOf={cachedAt}
          message={!isOnline && t('detail.offline')}
        />
      )}
      {status === 'notSent' && (
        <MailFailure report={report} onChangeAddress={openResend} />
      )}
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
      <RiskTimeline snapshot={snapshot} cachedAt={cachedAt} />
      <ReportSections snapshot={snapshot} onOpenSection={openSection} />
      <WordFileRow report={report} />
      <CoverageGaps snapshot={snapshot} />
      <ReportSources snapshot={snapshot} />
      <ListGroup>
        <ListRow
          icon={Building}
          tone="brand"
          title={t('detail.openProfile')}
          subtitle={t('detail.snapshotNote')}
          onPress={openCompany}
        />
      </ListGroup>
    </Screen>
  );
}
