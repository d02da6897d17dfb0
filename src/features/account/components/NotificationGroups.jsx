import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SearchField, SectionTitle } from '../../../components';
import { groupAlertDimensions } from '../../monitoring';
import { DimensionSwitches } from './DimensionSwitches';
import { NotificationGroup } from './NotificationGroup';

/** Returns the `dimensions` whose label in any language contains `query`. */
function filterDimensions(dimensions, query) {
  const text = query.trim().toLowerCase();
  return dimensions.filter(({ label }) =>
    Object.values(label).some(name => name.toLowerCase().includes(text)),
  );
}

/** Search results have no group switch, which would also change hidden rows. */
export function NotificationGroups({ dimensions, ...switchProps }) {
  const { t } = useTranslation('account');
  const [query, setQuery] = useState('');
  const groups = groupAlertDimensions(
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
