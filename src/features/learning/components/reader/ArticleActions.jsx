import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BottomActionBar, Button } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';

const MIN_WIDTH_FOR_ICONS = 360;

export function ArticleActions({
  article: { bookmarked, completed },
  onChange,
}) {
  const { t } = useTranslation('learning');
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width >= MIN_WIDTH_FOR_ICONS * fontScale;
  return (
    <BottomActionBar note={isOnline ? null : t('article.offlineActions')}>
      <Button
        variant="secondary"
        icon={hasIcons && (bookmarked ? BookmarkCheck : Bookmark)}
        label={t(bookmarked ? 'article.bookmarked' : 'article.bookmark')}
        aria-selected={bookmarked}
        disabled={!isOnline}
        onPress={() => onChange({ bookmarked: !bookmarked })}
      />
      <Button
        variant={completed ? 'secondary' : 'primary'}
        icon={hasIcons && (completed ? CircleCheck : Check)}
        label={t(completed ? 'article.completed' : 'article.complete')}
        aria-selected={completed}
        disabled={!isOnline}
        onPress={() => onChange({ completed: !completed })}
      />
    </BottomActionBar>
  );
}
