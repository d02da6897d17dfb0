import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  Card,
  ConfirmDialog,
  OfflineBanner,
  Screen,
  showErrorToast,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { reportsApi } from '../api/reportsApi';
import { resendSchema } from '../utils/formSchemas';
import { EmailField } from './EmailField';
import { ReportHeading } from './ReportHeading';
import { createStyles } from './ResendForm.styles';

export function ResendForm({ header, report }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [resendReport, { isLoading, isSuccess }] =
    reportsApi.useResendReportMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(resendSchema),
    defaultValues: { emailTo: report.emailTo },
  });
  const discardDialogProps = useDiscardGuard(formState.isDirty && !isSuccess);

  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  async function submitRequest(request) {
    const { error } = await resendReport({
      reportId: report.id,
      request,
    });
    if (error?.code === 'invalid_request') {
      setError('emailTo', { type: 'server' }, { shouldFocus: true });
    } else if (error) {
      showErrorToast({
        message: t('resend.failed'),
        error,
        namespace: 'reports',
      });
    }
  }

  const footer = (
    <BottomActionBar>
      <Button
        icon={Send}
        label={t('resend.submit')}
        disabled={!isOnline}
        loading={isLoading}
        onPress={handleSubmit(submitRequest)}
      />
    </BottomActionBar>
  );

  return (
    <Screen
      scroll
      header={header}
      footer={footer}
      contentStyle={styles.content}
    >
      {!isOnline && <OfflineBanner message={t('resend.offline')} />}
      <Card>
        <ReportHeading report={report} />
      </Card>
      <EmailField control={control} hint={t('resend.hint')} />
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
