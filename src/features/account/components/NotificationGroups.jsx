import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SearchField, SectionTitle } from '../../../components';
import { filterDimensions, groupDimensions } from '../notificationGroups';
import { DimensionSwitches } from './DimensionSwitches';
import { NotificationGroup } from './NotificationGroup';

/** Search results have no group switch, which would also change hidden rows. */
export function NotificationGroups({ dimensions, ...switchProps }) {
  const { t } = useTranslation('account');
  const [query, setQuery] = useState('');
  const groups = groupDimensions(
    filterDimensions(dimensions, query),
    switchProps.notifyPrefs,
  );

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('notifications.search')}
      />
      {groups.map(group =>
        query.trim() ? (
          <Fragment key={group.tab}>
            <SectionTitle title={t(`companies:tabs.${group.tab}`)} />
            <DimensionSwitches dimensions={group.dimensions} {...switchProps} />
          </Fragment>
        ) : (
          <NotificationGroup key={group.tab} {...group} {...switchProps} />
        ),
      )}
      {groups.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('notifications.noMatch.title')}
          message={t('notifications.noMatch.message')}
        />
      )}
    </>
  );
}
