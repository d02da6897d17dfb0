import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListRow,
  showErrorToast,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { reportsApi } from '../api/reportsApi';

export function MailFailure({ report, onChangeAddress }) {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();
  const [resendReport, { isLoading }] = reportsApi.useResendReportMutation();
  const isDisabled = !isOnline || isLoading;

  async function handleResend() {
    const { error } = await resendReport({
      reportId: report.id,
      request: {},
    });
    if (error)
      showErrorToast({
        message: t('resend.failed'),
        error,
        namespace: 'reports',
      });
  }

  return (
    <ListGroup>
      <ListRow
        icon={MailWarning}
        tone="medium"
        title={t('resend.notSent')}
        subtitle={report.emailTo}
        disabled={isDisabled}
        onPress={handleResend}
      />
      <Button
        variant="link"
        label={t('resend.changeAddress')}
        disabled={isDisabled}
        onPress={onChangeAddress}
      />
    </ListGroup>
  );
}
