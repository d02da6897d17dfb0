import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { learningApi } from '../api/learningApi';

/** Returns the article's cached query, and stores all its images for offline reading. */
export function useArticle(articleId) {
  const { t } = useTranslation('learning');
  const query = useCachedQuery(learningApi.endpoints.getArticle, { articleId });
  const [updateProgress] = learningApi.useUpdateArticleProgressMutation();
  const prefetchImage = learningApi.usePrefetch('getImageUri');
  const images = query.data?.images;

  useEffect(() => {
    images?.forEach(image => prefetchImage(image));
  }, [images, prefetchImage]);

  async function saveProgress(progressUpdate) {
    const { error } = await updateProgress({ articleId, progressUpdate });
    if (error) {
      showErrorToast({
        message: t('article.saveFailed'),
        error,
        namespace: 'learning',
      });
    }
  }

  return { ...query, saveProgress };
}
