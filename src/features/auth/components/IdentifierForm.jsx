import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCountryByCca2 } from 'react-native-international-phone-number';

import { Button, TextField } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { IDENTIFIER_SCHEMAS } from '../identifiers';
import { getSignInErrorMessage } from '../signInErrors';
import { PhoneField } from './PhoneField';

const DEFAULT_VALUES = {
  email: '',
  phone: '',
  country: getCountryByCca2('CN'),
};

/** Requests a code for the `method` ('email' or 'phone') field's value. */
export function IdentifierForm({ method, onCodeSent }) {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const codeRequest = useCodeRequest();
  const lastDeliveryRef = useRef(null);
  const { control, handleSubmit } = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(IDENTIFIER_SCHEMAS[method]),
  });
  const email = useController({ control, name: 'email' });
  const phone = useController({ control, name: 'phone' });
  const country = useController({ control, name: 'country' });
  const { field, fieldState } = method === 'email' ? email : phone;

  const clearRequestError = () => codeRequest.error && codeRequest.reset();
  const handleMethodChange = useEffectEvent(clearRequestError);
  useEffect(() => {
    handleMethodChange();
  }, [method]);

  async function requestCode({ identifier }) {
    // After "Change" with the same identifier, the previous code still applies.
    const lastDelivery = lastDeliveryRef.current;
    const isPending =
      lastDelivery?.identifier === identifier &&
      Date.now() < lastDelivery.resendAt;
    const delivery = isPending
      ? lastDelivery
      : await codeRequest.sendCode(identifier);
    if (!delivery) return;
    lastDeliveryRef.current = delivery;
    onCodeSent(delivery);
  }

  function submitForm() {
    if (isOnline && !codeRequest.isLoading) handleSubmit(requestCode)();
  }

  function changeValue(text) {
    clearRequestError();
    field.onChange(text);
  }

  const errorMessage = fieldState.invalid
    ? t(`${method}.invalid`)
    : getSignInErrorMessage(codeRequest.error);

  return (
    <>
      {method === 'email' ? (
        <TextField
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          icon={Mail}
          value={field.value}
          error={errorMessage}
          onChangeText={changeValue}
          onSubmitEditing={submitForm}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      ) : (
        <PhoneField
          value={field.value}
          country={country.field.value}
          error={errorMessage}
          onChange={changeValue}
          onChangeCountry={country.field.onChange}
          onSubmit={submitForm}
        />
      )}
      <Button
        label={t('signIn.submit')}
        disabled={!isOnline}
        loading={codeRequest.isLoading}
        onPress={submitForm}
      />
    </>
  );
}
