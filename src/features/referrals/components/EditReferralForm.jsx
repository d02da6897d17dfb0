import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import {
  BottomActionBar,
  Button,
  ConfirmDialog,
  Screen,
  showErrorToast,
  showToast,
} from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useInvalidFieldsNote } from '../hooks/useInvalidFieldsNote';
import { useReferralForm } from '../hooks/useReferralForm';
import { convertToValues } from '../utils/referralSchema';
import { isEditable } from '../utils/statuses';
import { ReferralFields } from './ReferralFields';

export function EditReferralForm({ header, referral }) {
  const { t } = useTranslation('referrals');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [updateReferral, update] = api.useUpdateReferralMutation();
  const form = useReferralForm(convertToValues(referral));
  const invalidFieldsNote = useInvalidFieldsNote(form.control);
  const discardDialogProps = useDiscardGuard(
    form.formState.isDirty && !update.isSuccess,
  );

  // An effect, because the discard guard is released only by the next render.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [navigation, update.isSuccess]);

  async function saveReferral(referralRequest) {
    const { error } = await updateReferral({
      referralId: referral.id,
      referralRequest,
    });
    if (error) showErrorToast({ error, namespace: 'referrals' });
    else showToast({ type: 'success', message: t('form.saved') });
  }

  function getDisabledReason() {
    if (!isEditable(referral)) return t('errors.referral_not_editable');
    return isOnline ? undefined : t('form.editOffline');
  }

  const disabledReason = getDisabledReason();
  const footer = (
    <BottomActionBar note={disabledReason ?? invalidFieldsNote}>
      <Button
        label={t('form.save')}
        disabled={disabledReason !== undefined}
        loading={update.isLoading}
        onPress={form.handleSubmit(saveReferral)}
      />
    </BottomActionBar>
  );

  return (
    <Screen scroll header={header} footer={footer}>
      <ReferralFields form={form} />
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
