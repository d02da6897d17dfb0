import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  Card,
  Divider,
  Notice,
  OfflineBanner,
  Screen,
  showErrorToast,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { openTab } from '../../../navigation/actions';
import { useStyles } from '../../../theme';
import { reportsApi } from '../api/reportsApi';
import { useIsOverdue } from '../hooks/useIsOverdue';
import { isGenerating } from '../utils/lifecycle';
import { ProgressSteps } from './ProgressSteps';
import { ReportHeading } from './ReportHeading';
import { createStyles } from './ReportProgress.styles';

/** The screen for a report that is queued, generating or failed. */
export function ReportProgress({ header, report, cachedAt }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOverdue = useIsOverdue(report.queuedAt);
  const [retryReport, { isLoading }] = reportsApi.useRetryReportMutation();
  const hasFailed = report.state === 'failed';
  const canRetry = hasFailed && report.retriesLeft > 0;

  async function handleRetry() {
    const { error } = await retryReport({ reportId: report.id });
    if (error)
      showErrorToast({
        message: t('progress.retryFailed'),
        error,
        namespace: 'reports',
      });
  }

  const footer = (
    <BottomActionBar note={isGenerating(report) && t('progress.leaveNote')}>
      <Button
        variant="secondary"
        label={t('progress.openList')}
        onPress={() => openTab(navigation, 'Reports')}
      />
      {canRetry && (
        <Button
          icon={RotateCw}
          label={t('common:actions.retry')}
          disabled={!isOnline}
          loading={isLoading}
          onPress={handleRetry}
        />
      )}
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {(cachedAt !== null || !isOnline) && (
        <OfflineBanner
          asOf={cachedAt}
          message={
            !isOnline &&
            t(hasFailed ? 'progress.retryOffline' : 'progress.offline')
          }
        />
      )}
      <Card style={styles.card}>
        <ReportHeading report={report} />
        <Divider />
        <ProgressSteps report={report} />
      </Card>
      {isGenerating(report) && isOverdue && (
        <Notice icon={Bell} title={t('progress.overdue')} />
      )}
      {hasFailed && (
        <Notice
          tone="high"
          icon={CircleAlert}
          title={t('progress.failed')}
          message={
            canRetry
              ? t('progress.retriesLeft', { count: report.retriesLeft })
              : t('errors.retry_limit_reached')
          }
        />
      )}
    </Screen>
  );
}
