import { View } from 'react-native';

import { AppText, Card } from '../../../../components';
import { useStyles } from '../../../../theme';
import { ArticleImage } from '../ArticleImage';
import { createStyles } from './ArticleCard.styles';
import { ArticleFacts } from './ArticleFacts';

/** `number` is the position in a course. `isFeatured` shows the first image whole. */
export function ArticleCard({
  article,
  number,
  isFeatured,
  isInBookmarks,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const cover = number ? undefined : article.images[0];
  return (
    <Card padded={false} onPress={onPress} style={styles.card}>
      {cover && isFeatured && (
        <ArticleImage
          image={cover}
          style={[styles.cover, { aspectRatio: cover.width / cover.height }]}
        />
      )}
      <View style={styles.row}>
        {number && (
          <View style={styles.number}>
            <AppText variant="label" weight="semibold" color="textSecondary">
              {number}
            </AppText>
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={3}>
            {article.title}
          </AppText>
          {article.summary && (
            <AppText
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={2}
            >
              {article.summary}
            </AppText>
          )}
          <ArticleFacts
            article={article}
            showTrack={isInBookmarks}
            showCompletion
            showBookmark={!isInBookmarks}
          />
        </View>
        {cover && !isFeatured && (
          <ArticleImage isThumbnail image={cover} style={styles.thumbnail} />
        )}
      </View>
    </Card>
  );
}
