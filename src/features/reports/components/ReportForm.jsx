import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomActionBar,
  Button,
  Card,
  CompanyHeading,
  ConfirmDialog,
  Notice,
  OfflineBanner,
  Screen,
  showErrorToast,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { TABS } from '../../companies';
import { describePeriod } from '../../statements';
import { reportsApi } from '../api/reportsApi';
import { useCreateReport } from '../hooks/useCreateReport';
import { reportRequestSchema } from '../utils/formSchemas';
import { EmailField } from './EmailField';
import { FinancialContents } from './FinancialContents';
import { GroupsField } from './GroupsField';
import { LanguageField } from './LanguageField';
import { createStyles } from './ReportForm.styles';

/** With `statement`, an `{id, period}`, the form requests a financial report. */
export function ReportForm({ header, company, statement, onCreated }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { language, formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const defaultEmail = useCurrentUser()?.reportEmail ?? '';
  const [createReport, { isLoading, error: createError }] = useCreateReport();
  const { data: quota } = reportsApi.useGetReportQuotaQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(reportRequestSchema),
    defaultValues: { emailTo: defaultEmail, groups: TABS, language },
  });
  const discardDialogProps = useDiscardGuard(
    Boolean(formState.dirtyFields.emailTo),
  );
  const isQuotaUsed = quota?.remaining === 0;
  const isLimitReached =
    isQuotaUsed || createError?.code === 'daily_limit_reached';

  async function submitRequest({ groups, ...values }) {
    const { data, error } = await createReport({
      companyCode: company.creditCode,
      ...(statement
        ? { kind: 'financial', statementId: statement.id }
        : { groups }),
      ...values,
    });
    if (data) {
      onCreated(data);
    } else if (error.code === 'invalid_request') {
      setError('emailTo', { type: 'server' }, { shouldFocus: true });
    } else if (error.code !== 'daily_limit_reached') {
      showErrorToast({
        message: t('builder.failed'),
        error,
        namespace: 'reports',
      });
    }
  }

  const footer = (
    <BottomActionBar note={isOnline && quota && t('builder.quota', quota)}>
      <Button
        icon={FileText}
        label={t('builder.submit')}
        disabled={!isOnline || isQuotaUsed}
        loading={isLoading}
        onPress={handleSubmit(submitRequest)}
      />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {!isOnline && <OfflineBanner message={t('builder.offline')} />}
      {isLimitReached && (
        <Notice
          tone="medium"
          icon={CalendarClock}
          title={t('common:errors.daily_limit_reached')}
          message={
            quota &&
            t('builder.quotaReset', { time: formatDateTime(quota.resetsAt) })
          }
        />
      )}
      <Card>
        <CompanyHeading
          name={company.name}
          creditCode={company.creditCode}
          caption={
            statement &&
            t('financial.subject', {
              period: describePeriod(statement.period, t),
            })
          }
        />
      </Card>
      <Notice
        tone="brand"
        icon={Sparkles}
        title={t('builder.aiTitle')}
        message={t(statement ? 'financial.aiMessage' : 'builder.aiMessage')}
      />
      <View style={styles.delivery}>
        <EmailField
          control={control}
          hint={defaultEmail ? undefined : t('email.missingHint')}
        />
        <LanguageField control={control} />
      </View>
      {statement ? <FinancialContents /> : <GroupsField control={control} />}
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
