import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { getErrorMessage } from '../../../i18n';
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
      const detail = getErrorMessage(error, 'learning');
      showToast({ type: 'error', message: t('article.saveFailed'), detail });
    }
  }

  return { ...query, saveProgress };
}
