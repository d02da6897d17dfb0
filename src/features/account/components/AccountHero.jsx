import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Hero, ScreenHeader } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './AccountHero.styles';

export function AccountHero({ user }) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const styles = useStyles(createStyles);
  const identifier = user.email ?? user.phone;

  return (
    <Hero rounded>
      <ScreenHeader title={t('title')} variant="hero" large />
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          {user.displayName ? (
            <AppText
              variant="headline"
              color="brandFillText"
              maxFontSizeMultiplier={1.3}
            >
              {[...user.displayName][0].toUpperCase()}
            </AppText>
          ) : (
            <UserRound size={26} color={colors.brandFillText} />
          )}
        </View>
        <View style={styles.texts}>
          <AppText variant="title" color="heroText" numberOfLines={1}>
            {user.displayName || identifier}
          </AppText>
          <AppText
            variant="bodySmall"
            color="heroTextSecondary"
            numberOfLines={1}
          >
            {user.displayName
              ? identifier
              : t('joinedOn', { date: formatDate(user.createdAt) })}
          </AppText>
        </View>
      </View>
    </Hero>
  );
}
