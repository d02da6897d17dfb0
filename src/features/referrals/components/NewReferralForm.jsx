import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import {
  BottomActionBar,
  Button,
  ConfirmDialog,
  Notice,
  Screen,
  showErrorToast,
  showToast,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRequestPushPermission } from '../../notifications';
import { useInvalidFieldsNote } from '../hooks/useInvalidFieldsNote';
import { useReferralForm } from '../hooks/useReferralForm';
import { createEmptyValues } from '../utils/referralSchema';
import { ReferralFields } from './ReferralFields';

export function NewReferralForm({ header, draft }) {
  const { t } = useTranslation('referrals');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requestPushPermission = useRequestPushPermission();
  const [createReferral, { isLoading }] = api.useCreateReferralMutation();
  const emptyValues = createEmptyValues(useCurrentUser()?.phone);
  const form = useReferralForm({ ...emptyValues, ...draft.restoredValues });
  const invalidFieldsNote = useInvalidFieldsNote(form.control);
  const [isRestored, setIsRestored] = useState(Boolean(draft.restoredValues));
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.saveValues(values),
      }),
    [draft, subscribe],
  );

  function clearDraft() {
    form.reset(emptyValues);
    draft.clearValues();
    setIsRestored(false);
    setIsConfirmingClear(false);
  }

  async function submitReferral(referralRequest) {
    const { error } = await createReferral({
      referralRequest,
      'Idempotency-Key': draft.getIdempotencyKey(),
    });
    if (error) {
      if (error.code === 'idempotency_key_reused')
        draft.replaceIdempotencyKey(form.getValues());
      showErrorToast({ error, namespace: 'referrals' });
      return;
    }
    draft.clearValues();
    showToast({ type: 'success', message: t('form.submitted') });
    if (navigation.isFocused()) navigation.popTo('Referrals');
    requestPushPermission();
  }

  const footer = (
    <BottomActionBar note={isOnline ? invalidFieldsNote : t('form.offline')}>
      <Button
        label={t('form.submit')}
        icon={Send}
        disabled={!isOnline}
        loading={isLoading}
        onPress={form.handleSubmit(submitReferral)}
      />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      {isRestored ? (
        <Notice
          tone="info"
          icon={Pencil}
          message={t('form.draftRestored')}
          action={
            <Button
              compact
              variant="link"
              label={t('form.clearDraft')}
              onPress={() => setIsConfirmingClear(true)}
            />
          }
        />
      ) : (
        <Notice tone="brand" icon={Gift} message={t('form.introduction')} />
      )}
      <ReferralFields form={form} />
      <ConfirmDialog
        destructive
        visible={isConfirmingClear}
        title={t('form.clearDraftTitle')}
        message={t('form.clearDraftMessage')}
        confirmLabel={t('form.clearDraft')}
        onConfirm={clearDraft}
        onCancel={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
