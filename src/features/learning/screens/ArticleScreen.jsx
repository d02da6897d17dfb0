import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  OfflineBanner,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useStyles } from '../../../theme';

import { ArticleActions } from '../components/reader/ArticleActions';
import { ArticleSkeleton } from '../components/reader/ArticleSkeleton';
import { ArticleText } from '../components/reader/ArticleText';
import { ImageGallery } from '../components/reader/ImageGallery';
import { useArticle } from '../hooks/useArticle';
import { hasGallery } from '../tracks';
import { createStyles } from './ArticleScreen.styles';

export function ArticleScreen({ navigation, route }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const query = useArticle(route.params.articleId);
  const [isTextSelected, setIsTextSelected] = useState(false);
  const article = query.data;

  if (!article) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
        query={query}
        skeleton={<ArticleSkeleton />}
        notFound={{ title: t('article.notFound') }}
        offlineMessage={t('article.offline')}
      />
    );
  }

  const isGalleryShown = hasGallery(article) && !isTextSelected;
  const viewToggle = hasGallery(article) && article.body !== '' && (
    <Button
      variant="link"
      label={t(isGalleryShown ? 'gallery.showText' : 'gallery.showPictures')}
      onPress={() => setIsTextSelected(isGalleryShown)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={isGalleryShown ? article.title : t(`tracks.${article.track}`)}
          onBack={navigation.goBack}
          right={viewToggle}
        />
      }
      footer={
        <ArticleActions article={article} onChange={query.saveProgress} />
      }
    >
      {query.cachedAt !== null && (
        <OfflineBanner asOf={query.cachedAt} style={styles.banner} />
      )}
      {isGalleryShown ? (
        <ImageGallery
          key={article.images.map(image => image.id).join()}
          images={article.images}
        />
      ) : (
        <ArticleText article={article} />
      )}
    </Screen>
  );
}
