import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { BottomActionBar, Button } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';

export function ArticleActions({
  article: { bookmarked, completed },
  onChange,
}) {
  const { t } = useTranslation('learning');
  const isOnline = useIsOnline();

  return (
    <BottomActionBar note={isOnline ? null : t('article.offlineActions')}>
      <Button
        variant="secondary"
        icon={bookmarked ? BookmarkCheck : Bookmark}
        label={t(bookmarked ? 'article.bookmarked' : 'article.bookmark')}
        aria-selected={bookmarked}
        disabled={!isOnline}
        onPress={() => onChange({ bookmarked: !bookmarked })}
      />
      <Button
        variant={completed ? 'secondary' : 'primary'}
        icon={completed ? CircleCheck : Check}
        label={t(completed ? 'article.completed' : 'article.complete')}
        aria-selected={completed}
        disabled={!isOnline}
        onPress={() => onChange({ completed: !completed })}
      />
    </BottomActionBar>
  );
}
