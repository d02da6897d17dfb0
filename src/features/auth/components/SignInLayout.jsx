import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AccentTitle,
  AppText,
  Logo,
  Notice,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { createStyles } from './SignInLayout.styles';

/** The frame of both sign-in steps. `step` prefixes the translation keys. */
export function SignInLayout({ step, onBack, recipient, children }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const logo = (
    <View style={styles.logo}>
      <Logo size={28} showName />
    </View>
  );

  return (
    <Screen
      scroll
      contentStyle={styles.content}
      header={<ScreenHeader variant="plain" onBack={onBack} right={logo} />}
    >
      <View style={styles.heading}>
        <AccentTitle text={t(`${step}.title`)} accent={t(`${step}.accent`)} />
        <AppText variant="bodyLarge" color="textSecondary">
          {t(`${step}.subtitle`)}
        </AppText>
        {recipient}
      </View>
      {!isOnline && (
        <Notice
          tone="medium"
          icon={WifiOff}
          title={t('errors.network_error')}
          message={t('offlineHint')}
        />
      )}
      {children}
    </Screen>
  );
}
