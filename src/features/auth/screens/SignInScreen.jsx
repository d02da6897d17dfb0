import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSignInOptionsQuery } from '../../../api';
import {
  AppText,
  Notice,
  SegmentedControl,
  Skeleton,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { radii, sizes, useStyles } from '../../../theme';
import { IdentifierForm } from '../components/IdentifierForm';
import { ProductSummary } from '../components/ProductSummary';
import { SignInLayout } from '../components/SignInLayout';
import { createStyles } from './SignInScreen.styles';

const METHODS = ['email', 'phone'];

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  // A stored user without a token means that the API answered 401.
  const hasSessionExpired = useCurrentUser() !== null;
  const { data: options, isLoading } = useGetSignInOptionsQuery();
  const [selectedMethod, setSelectedMethod] = useState('email');
  const isPhoneOffered = options?.isPhoneAvailable !== false;
  const method = isPhoneOffered ? selectedMethod : 'email';

  return (
    <SignInLayout step="signIn">
      {hasSessionExpired && <Notice message={t('common:errors.http_401')} />}
      {isLoading && (
        <Skeleton height={sizes.touchTarget + 2} radius={radii.button} />
      )}
      {!isLoading && isPhoneOffered && (
        <SegmentedControl
          label={t('signIn.method')}
          options={METHODS.map(value => ({ value, label: t(`${value}.tab`) }))}
          value={method}
          onChange={setSelectedMethod}
        />
      )}
      <IdentifierForm
        method={method}
        onCodeSent={delivery =>
          navigation.navigate('VerifyCode', { method, ...delivery })
        }
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('signIn.newAccount')}
      </AppText>
      <ProductSummary style={styles.summary} />
    </SignInLayout>
  );
}
