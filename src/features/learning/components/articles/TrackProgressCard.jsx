import { LinearGradient } from 'expo-linear-gradient';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { createStyles } from './TrackProgressCard.styles';

export function TrackProgressCard({ track, progress, onOpen }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { completedCount, totalCount, percent, nextArticle } = progress;
  const action = t(completedCount > 0 ? 'progress.continue' : 'progress.start');

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title" color="heroText">
            {t(`tracks.${track}`)}
          </AppText>
          <AppText variant="bodySmall" color="heroTextSecondary">
            {t('progress.count', { completedCount, totalCount })}
          </AppText>
        </View>
        <AppText variant="display" color="heroTextBrand">
          {`${percent}%`}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t(`tracks.${track}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.bar}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {nextArticle ? (
        <Touchable
          accessibilityLabel={`${action}: ${nextArticle.title}`}
          onPress={() => onOpen(nextArticle)}
          style={[styles.row, styles.next]}
        >
          <View style={styles.texts}>
            <AppText variant="label" weight="semibold" color="heroTextBrand">
              {action}
            </AppText>
            <AppText weight="medium" color="heroText" numberOfLines={2}>
              {nextArticle.title}
            </AppText>
          </View>
          <View style={styles.arrow}>
            <ArrowRight size={18} color={colors.brandFillText} />
          </View>
        </Touchable>
      ) : (
        <AppText color="heroText">{t('progress.finished')}</AppText>
      )}
    </LinearGradient>
  );
}
