import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { createStyles } from './ScreenHeader.styles';

// The header does not scroll, and its title has two lines at most.
const MAX_FONT_SCALE = 1.3;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  right,
  variant = 'bar',
  large = false,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnHero = variant === 'hero';
  return (
    <View style={[styles[variant], { paddingTop: insets.top }, style]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('actions.back')}
            variant={isOnHero ? 'hero' : 'outlined'}
            onPress={() => onBack()}
          />
        )}
        <View style={styles.titles}>
          {title ? (
            <AppText
              role="heading"
              variant={large ? 'headline' : 'title'}
              color={isOnHero ? 'heroText' : 'textPrimary'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant="caption"
              color={isOnHero ? 'heroTextSecondary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {right}
      </View>
    </View>
  );
}
