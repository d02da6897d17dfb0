import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AccentTitle,
  AppText,
  Hero,
  Logo,
  Touchable,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './HomeHero.styles';

function getDayPeriod(hour) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** A hero that `isCompact` has no title and no room for the shortcut strip. */
export function HomeHero({ isCompact, onSearchPress }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const name = useCurrentUser()?.displayName;
  const greeting = t(`greeting.${getDayPeriod(new Date().getHours())}`);

  return (
    <Hero rounded>
      <View
        style={[
          styles.content,
          !isCompact && styles.overlapped,
          { marginTop: insets.top },
        ]}
      >
        <View style={styles.topRow}>
          <Logo onHero />
          <AppText
            variant="bodySmall"
            color="heroTextSecondary"
            numberOfLines={1}
            style={styles.greeting}
          >
            {name ? t('greeting.withName', { greeting, name }) : greeting}
          </AppText>
        </View>
        {!isCompact && (
          <AccentTitle
            onHero
            variant="headline"
            text={t('title')}
            accent={t('titleAccent')}
          />
        )}
        <Touchable
          accessibilityLabel={t('search:placeholder')}
          onPress={onSearchPress}
          style={styles.searchButton}
        >
          <Search size={20} color={colors.textPrimary} />
          <AppText
            variant="body"
            numberOfLines={1}
            color="textSecondary"
            style={styles.placeholder}
          >
            {t('search:placeholder')}
          </AppText>
        </Touchable>
      </View>
    </Hero>
  );
}
