import { zodResolver } from '@hookform/resolvers/zod';
import Gift from 'lucide-react-native/icons/gift';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  EmptyState,
  FieldError,
  Notice,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import { useStyles } from '../../../theme';
import { FeedbackFields } from '../components/FeedbackFields';
import { feedbackSchema } from '../feedbackSchema';
import { useFeedbackSubmission } from '../hooks/useFeedbackSubmission';
import { createStyles } from './FeedbackScreen.styles';

export function FeedbackScreen({ navigation }) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { submitFeedback, isSent, error } = useFeedbackSubmission();
  const {
    control,
    handleSubmit,
    formState: { dirtyFields, isSubmitting },
  } = useForm({
    defaultValues: { category: 'suggestion', text: '', screenshot: null },
    resolver: zodResolver(feedbackSchema),
  });
  const hasInput = Boolean(dirtyFields.text || dirtyFields.screenshot);
  const discardDialogProps = useDiscardGuard(hasInput && !isSent);

  return (
    <Screen
      scroll
      contentStyle={styles.content}
      header={
        <ScreenHeader title={t('feedback.title')} onBack={navigation.goBack} />
      }
    >
      {isSent ? (
        <EmptyState
          icon={MailCheck}
          title={t('feedback.sent.title')}
          message={t('feedback.sent.message')}
          actionLabel={t('common:actions.done')}
          onAction={() => navigation.goBack()}
        />
      ) : (
        <>
          {!isOnline && <OfflineBanner message={t('feedback.offline')} />}
          <Notice tone="brand" icon={Gift} message={t('feedback.gift')} />
          <FeedbackFields control={control} disabled={isSubmitting} />
          <FieldError message={error && getErrorMessage(error, 'account')} />
          <Button
            label={t('feedback.send')}
            disabled={!isOnline}
            loading={isSubmitting}
            onPress={handleSubmit(submitFeedback)}
          />
          <ConfirmDialog {...discardDialogProps} />
        </>
      )}
    </Screen>
  );
}
