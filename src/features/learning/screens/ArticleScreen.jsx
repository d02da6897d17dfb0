import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from '../components/articles/ArticleList.styles';
import { QueryState } from '../components/QueryState';
import { ArticleActions } from '../components/reader/ArticleActions';
import { ArticleText } from '../components/reader/ArticleText';
import { ImageGallery } from '../components/reader/ImageGallery';
import { useArticle } from '../hooks/useArticle';
import { hasGallery } from '../tracks';

export function ArticleScreen({ navigation, route }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const query = useArticle(route.params.articleId);
  const [isTextSelected, setIsTextSelected] = useState(false);
  const article = query.data;

  if (!article) {
    const header = <ScreenHeader onBack={navigation.goBack} />;
    return <QueryState header={header} query={query} subject="article" />;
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
