import { zodResolver } from '@hookform/resolvers/zod';
import Gift from 'lucide-react-native/icons/gift';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  ConfirmDialog,
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { FeedbackFields } from '../components/FeedbackFields';
import { feedbackSchema } from '../feedbackSchema';
import { useFeedbackSubmission } from '../hooks/useFeedbackSubmission';
import { createStyles } from './FeedbackScreen.styles';

export function FeedbackScreen({ navigation }) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { submitFeedback, isSent } = useFeedbackSubmission();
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

  const header = (
    <ScreenHeader title={t('feedback.title')} onBack={navigation.goBack} />
  );

  if (isSent) {
    return (
      <Screen scroll header={header}>
        <EmptyState
          icon={MailCheck}
          tone="low"
          title={t('feedback.sent.title')}
          message={t('feedback.sent.message')}
          actionLabel={t('common:actions.done')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const footer = (
    <BottomActionBar note={!isOnline && t('feedback.offline')}>
      <Button
        label={t('feedback.send')}
        icon={Send}
        disabled={!isOnline}
        loading={isSubmitting}
        onPress={handleSubmit(submitFeedback)}
      />
    </BottomActionBar>
  );

  return (
    <Screen
      scroll
      contentStyle={styles.content}
      header={header}
      footer={footer}
    >
      <Notice tone="brand" icon={Gift} message={t('feedback.gift')} />
      <FeedbackFields control={control} disabled={isSubmitting} />
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
