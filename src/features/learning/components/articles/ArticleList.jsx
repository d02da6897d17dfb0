import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  PagedList,
  QueryFallbackScreen,
} from '../../../../components';
import { useCachedPages } from '../../../../hooks/useCachedPages';
import { BOOKMARKS, learningApi } from '../../api/learningApi';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { isCourse, TRACK_ICONS } from '../../tracks';
import { ArticleCard } from './ArticleCard';
import { TrackProgressCard } from './TrackProgressCard';

/** `source` is a track or `BOOKMARKS`. `emptyAction` is `{actionLabel, onAction}`. */
export function ArticleList({ source, emptyAction }) {
  const { t } = useTranslation('learning');
  const navigation = useNavigation();
  const list = useCachedPages(learningApi.endpoints.listArticlePages, {
    argument: source,
  });
  useRefetchOnReturn(list.refetch);

  if (list.isLoading || list.error) return <QueryFallbackScreen query={list} />;

  const progress = list.pages[0]?.progress;
  const openArticle = ({ id }) =>
    navigation.navigate('Article', { articleId: id });
  const renderArticle = ({ item, index }) => (
    <ArticleCard
      article={item}
      number={isCourse(source) ? index + 1 : undefined}
      isFeatured={source === 'picture' && index === 0}
      isInBookmarks={source === BOOKMARKS}
      onPress={() => openArticle(item)}
    />
  );

  return (
    <PagedList
      testID="article-list"
      list={list}
      header={
        progress && (
          <TrackProgressCard
            track={source}
            progress={progress}
            onOpen={openArticle}
          />
        )
      }
      renderItem={renderArticle}
      emptyState={
        <EmptyState
          icon={TRACK_ICONS[source] ?? Bookmark}
          title={t(`empty.${source}.title`)}
          message={t(`empty.${source}.message`)}
          {...emptyAction}
        />
      }
    />
  );
}
