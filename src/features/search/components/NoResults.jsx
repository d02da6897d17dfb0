import FunnelX from 'lucide-react-native/icons/funnel-x';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';

/** An incomplete search never claims that no company matches. */
export function NoResults({ search, onClearFilters }) {
  const { t } = useTranslation('search');
  const { query } = search;

  function getContent() {
    if (search.isIncomplete) {
      return {
        icon: ScanSearch,
        tone: 'medium',
        title: t('incomplete.title'),
        message: t('incomplete.message'),
      };
    }
    if (search.isFiltered) {
      return {
        icon: FunnelX,
        title: t('emptyFiltered.title', { query }),
        message: t('filters.exclusions'),
        actionLabel: t('filters.clear'),
        onAction: onClearFilters,
      };
    }
    return {
      icon: SearchX,
      title: t('empty.title', { query }),
      message: t('empty.message'),
    };
  }

  return <EmptyState tone="info" {...getContent()} />;
}
