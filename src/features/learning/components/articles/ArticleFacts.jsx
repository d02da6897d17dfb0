import { isToday } from 'date-fns/isToday';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Tag } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { hasGallery, isCourse } from '../../tracks';
import { createStyles } from './ArticleFacts.styles';

/** An article's date and length. The flags add its track, completion and bookmark. */
export function ArticleFacts({
  article,
  showTrack,
  showCompletion,
  showBookmark,
}) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isDated = !isCourse(article.track);
  const isNew = isDated && isToday(article.publishedAt);
  const facts = [
    showTrack && t(`tracks.${article.track}`),
    isDated && !isNew && formatDate(article.publishedAt),
    hasGallery(article)
      ? t('article.pictures', { count: article.images.length })
      : t('article.minutes', { minutes: article.readingMinutes }),
  ];

  return (
    <View style={styles.row}>
      {isNew && <Tag tone="brand" label={t('article.today')} />}
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      {showCompletion && article.completed && (
        <Tag tone="low" icon={Check} label={t('article.completed')} />
      )}
      {showBookmark && article.bookmarked && (
        <View accessible role="img" aria-label={t('article.bookmarked')}>
          <BookmarkCheck size={16} color={colors.textBrand} />
        </View>
      )}
    </View>
  );
}
