import MailWarning from 'lucide-react-native/icons/mail-warning';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  ListGroup,
  ListRow,
  showErrorToast,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTheme } from '../../../theme';
import { reportsApi } from '../api/reportsApi';

export function MailFailure({ report, onChangeAddress }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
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
        showChevron={false}
        trailing={
          isLoading ? (
            <ActivityIndicator color={colors.textLink} />
          ) : (
            <RotateCw size={18} color={colors.textLink} />
          )
        }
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
