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
import { getReportStatus } from '../utils/lifecycle';
import { FinancialReportBody } from './FinancialReportBody';
import { FullReportBody } from './FullReportBody';
import { MailFailure } from './MailFailure';

/** The screen for a report that has a snapshot. `file` is from `useReportFile`. */
export function ReportContent({ header, report, cachedAt, file }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const reportId = report.id;
  const status = getReportStatus(report);

  const openResend = () => navigation.navigate('ReportResend', { reportId });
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
        disabled={!file.isAvailable}
        loading={file.isPending}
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
      {report.financialSnapshot ? (
        <FinancialReportBody report={report} />
      ) : (
        <FullReportBody report={report} />
      )}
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
