import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useUpdateAccountMutation } from '../../../api';
import {
  BottomActionBar,
  Button,
  ConfirmDialog,
  FieldError,
  Screen,
  ScreenHeader,
  showToast,
  TextField,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import { userUpdated } from '../../../store/slices/sessionSlice';
import { useStyles } from '../../../theme';
import { accountSchema, MAX_DISPLAY_NAME_LENGTH } from '../accountSchema';
import { createStyles } from './EditAccountScreen.styles';

const INPUT_PROPS = {
  displayName: { autoComplete: 'name' },
  reportEmail: {
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
};

export function EditAccountScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const [updateAccount, { error, isLoading, isSuccess }] =
    useUpdateAccountMutation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: {
      displayName: user.displayName ?? '',
      reportEmail: user.reportEmail ?? '',
    },
    resolver: zodResolver(accountSchema),
  });
  const discardDialogProps = useDiscardGuard(isDirty && !isSuccess);

  // Runs after the render that releases the discard guard.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  async function saveAccount(accountUpdate) {
    const { data } = await updateAccount({ accountUpdate });
    if (!data) return;
    dispatch(userUpdated(data));
    showToast({ type: 'success', message: t('edit.saved') });
  }

  const footer = (
    <BottomActionBar note={!isOnline && t('offline')}>
      <Button
        label={t('common:actions.save')}
        disabled={!isDirty || !isOnline}
        loading={isLoading}
        onPress={handleSubmit(saveAccount)}
      />
    </BottomActionBar>
  );

  return (
    <Screen
      scroll
      footer={footer}
      contentStyle={styles.content}
      header={
        <ScreenHeader title={t('edit.title')} onBack={navigation.goBack} />
      }
    >
      {Object.entries(INPUT_PROPS).map(([name, inputProps]) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t(`${name}.label`)}
              placeholder={t(`${name}.placeholder`)}
              hint={t(`${name}.hint`)}
              error={
                fieldState.invalid &&
                t(`${name}.invalid`, { maxLength: MAX_DISPLAY_NAME_LENGTH })
              }
              value={field.value}
              onChangeText={field.onChange}
              autoFocus={name === route.params?.field}
              {...inputProps}
            />
          )}
        />
      ))}
      <FieldError message={error && getErrorMessage(error, 'account')} />

      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
