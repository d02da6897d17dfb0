import BellRing from 'lucide-react-native/icons/bell-ring';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components';

export function EmptyFeed({ isFiltered, onClearFilter }) {
  const { t } = useTranslation('monitoring');
  return isFiltered ? (
    <EmptyState
      icon={ListFilter}
      tone="neutral"
      title={t('feed.noMatches')}
      actionLabel={t('filters.clear')}
      onAction={onClearFilter}
    />
  ) : (
    <EmptyState
      icon={BellRing}
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
    />
  );
}
