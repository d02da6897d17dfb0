import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components';
import { openSearch } from '../../../../navigation/actions';

export function EmptyFeed({ isFiltered, hasNoWatches, onClearFilter }) {
  const { t } = useTranslation('monitoring');
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        icon={ListFilter}
        tone="neutral"
        title={t('feed.noMatches')}
        actionLabel={t('filters.clear')}
        onAction={onClearFilter}
      />
    );
  }
  if (hasNoWatches) {
    return (
      <EmptyState
        icon={Radar}
        title={t('empty.title')}
        message={t('empty.message')}
        actionLabel={t('empty.action')}
        onAction={() => openSearch(navigation)}
      />
    );
  }
  return (
    <EmptyState
      icon={BellRing}
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
    />
  );
}
