import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  OfflineBanner,
  SkeletonList,
} from '../../../../components';
import { useStyles } from '../../../../theme';
import { useRefresh } from '../../../companies';
import { BOOKMARKS } from '../../api/learningApi';
import { useArticleList } from '../../hooks/useArticleList';
import { isCourse, TRACK_ICONS } from '../../tracks';
import { QueryState } from '../QueryState';
import { ArticleCard } from './ArticleCard';
import { createStyles } from './ArticleList.styles';
import { TrackProgressCard } from './TrackProgressCard';

/** `source` is a track or `BOOKMARKS`. `emptyAction` is `{actionLabel, onAction}`. */
export function ArticleList({ source, emptyAction }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const list = useArticleList(source);
  const refreshProps = useRefresh(list.refetch);

  if (!list.articles) return <QueryState query={list} subject="list" />;

  const openArticle = ({ id }) =>
    navigation.navigate('Article', { articleId: id });

  return (
    <>
      {list.cachedAt !== null && (
        <OfflineBanner asOf={list.cachedAt} style={styles.banner} />
      )}
      {list.articles.length === 0 ? (
        <EmptyState
          icon={TRACK_ICONS[source] ?? Bookmark}
          title={t(`empty.${source}.title`)}
          message={t(`empty.${source}.message`)}
          {...emptyAction}
        />
      ) : (
        <FlashList
          testID="article-list"
          data={list.articles}
          keyExtractor={article => article.id}
          renderItem={({ item, index }) => (
            <ArticleCard
              article={item}
              number={isCourse(source) ? index + 1 : undefined}
              isFeatured={source === 'picture' && index === 0}
              showTrack={source === BOOKMARKS}
              onPress={() => openArticle(item)}
            />
          )}
          ListHeaderComponent={
            list.progress && (
              <TrackProgressCard
                track={source}
                progress={list.progress}
                onOpen={openArticle}
              />
            )
          }
          ListFooterComponent={
            list.isFetchingNextPage ? <SkeletonList count={1} /> : null
          }
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={list.loadNextPage}
          contentContainerStyle={styles.content}
          {...refreshProps}
        />
      )}
    </>
  );
}
