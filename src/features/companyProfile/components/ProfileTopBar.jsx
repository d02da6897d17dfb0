import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  CompanyTile,
  Entrance,
  IconButton,
  WarningLabel,
} from '../../../components';
import { useStyles } from '../../../theme';
import { formatDate } from '../../../utils';
import { createStyles } from './ProfileTopBar.styles';

// The bar does not scroll, so it must leave room for the profile.
const MAX_FONT_SCALE = 1.3;

function CompactIdentity({ profile }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const status = profile.hasStatusWarning ? (
    <WarningLabel wording={profile.statusText} />
  ) : (
    t(`companyStatus.${profile.status}`)
  );
  return (
    <Entrance style={styles.content}>
      <CompanyTile
        name={profile.name}
        creditCode={profile.creditCode}
        size={36}
      />
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="subheading"
          color="heroText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {profile.name}
        </AppText>
        <AppText
          variant="caption"
          color="heroTextSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {status} · {profile.creditCode}
        </AppText>
      </View>
    </Entrance>
  );
}

/** The fixed bar above the hero. It names the company once `isCollapsed`. */
export function ProfileTopBar({ profile, isCollapsed = false, onBack }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('common:actions.back')}
        variant="hero"
        onPress={() => onBack()}
      />
      {isCollapsed ? (
        <CompactIdentity profile={profile} />
      ) : (
        <View style={styles.content}>
          <AppText
            role="heading"
            variant="title"
            color="heroText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.screenTitle}
          >
            {t('profile.title')}
          </AppText>
          {profile && (
            <AppText
              variant="micro"
              color="heroTextSecondary"
              align="right"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.title}
            >
              {t('profile.asOf', { date: formatDate(profile.asOf) })}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
