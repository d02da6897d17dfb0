import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useListWatchesQuery } from '../../../api';
import { Tag } from '../../../components';

/** Renders nothing for a company that is not watched. */
export function MonitoredTag({ creditCode }) {
  const { t } = useTranslation('monitoring');
  const { isWatched } = useListWatchesQuery(undefined, {
    selectFromResult: ({ data }) => ({
      isWatched: data?.items.some(watch => watch.companyCode === creditCode),
    }),
  });
  return isWatched ? (
    <Tag label={t('watch.tag')} tone="brand" icon={Bell} />
  ) : null;
}
