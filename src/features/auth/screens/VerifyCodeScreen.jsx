import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useVerifyCodeMutation } from '../../../api';
import {
  AppText,
  Button,
  FieldError,
  ListGroup,
  ListRow,
  showToast,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { startSession } from '../../../store/sessionThunks';
import { useStyles } from '../../../theme';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { RecipientChip } from '../components/RecipientChip';
import { ResendControl } from '../components/ResendControl';
import { SignInLayout } from '../components/SignInLayout';
import { useCodeRequest } from '../hooks/useCodeRequest';
import { getSignInErrorMessage } from '../signInErrors';
import { createStyles } from './VerifyCodeScreen.styles';

const REJECTED_CODE_ERRORS = ['invalid_code', 'too_many_attempts'];

export function VerifyCodeScreen({ navigation, route }) {
  const { method, identifier, resendAt, validMinutes } = route.params;
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const codeRequest = useCodeRequest();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const codeInputRef = useRef(null);
  const isVerifying = verification.isLoading || verification.isSuccess;

  async function submitCode(enteredCode) {
    const { data, error } = await verifyCode({
      verifyRequest: { identifier, code: enteredCode },
    });
    if (data) {
      await dispatch(startSession(data));
    } else if (REJECTED_CODE_ERRORS.includes(error.code)) {
      codeInputRef.current?.clear();
    }
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    if (nextCode === '' || nextCode === code || isVerifying) return;
    verification.reset();
    if (codeRequest.error) codeRequest.reset();
    if (nextCode.length === CODE_LENGTH && isOnline) submitCode(nextCode);
  }

  async function resendCode() {
    verification.reset();
    const delivery = await codeRequest.sendCode(identifier);
    if (!delivery) return;
    navigation.setParams(delivery);
    codeInputRef.current?.clear();
    showToast({ type: 'success', message: t('verify.resent') });
  }

  return (
    <SignInLayout
      step="verify"
      onBack={navigation.goBack}
      recipient={
        <RecipientChip
          method={method}
          identifier={identifier}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <View style={styles.field}>
        <CodeInput
          ref={codeInputRef}
          value={code}
          isInvalid={REJECTED_CODE_ERRORS.includes(verification.error?.code)}
          onChange={changeCode}
        />
        <FieldError
          message={getSignInErrorMessage(
            verification.error ?? codeRequest.error,
          )}
          style={styles.error}
        />
        <View style={styles.timing}>
          <AppText variant="bodySmall" color="textSecondary">
            {t('verify.validFor', { count: validMinutes })}
          </AppText>
          <ResendControl
            key={resendAt}
            resendAt={resendAt}
            disabled={!isOnline || isVerifying}
            loading={codeRequest.isLoading}
            onPress={resendCode}
          />
        </View>
      </View>
      <Button
        label={t('verify.submit')}
        disabled={code.length < CODE_LENGTH || !isOnline}
        loading={isVerifying}
        onPress={() => submitCode(code)}
      />
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          tone="brand"
          title={t('verify.privacyTitle')}
          subtitle={t('verify.privacyMessage')}
        />
      </ListGroup>
    </SignInLayout>
  );
}
