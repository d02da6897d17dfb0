import { FlashList } from '@shopify/flash-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomActionBar,
  Button,
  EmptyState,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Sheet,
} from '../../../components';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStyles } from '../../../theme';
import { useWatchList } from '../../monitoring';
import { ExportForm } from '../components/ExportForm';
import { UnwatchDialog } from '../components/UnwatchDialog';
import { WatchCard } from '../components/WatchCard';
import { SORT_KEYS, sortWatches } from '../sorting';
import { createStyles } from './WatchListScreen.styles';

export function WatchListScreen({ navigation }) {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const query = useWatchList();
  const { data, cachedAt, refetch } = query;
  const refreshProps = useRefresh(refetch);
  const [sortKey, setSortKey] = useState('risk');
  const [isExportVisible, setIsExportVisible] = useState(false);
  const [removal, setRemoval] = useState({ company: null, isVisible: false });
  const openAddWatches = () => navigation.navigate('AddWatches');

  function renderStatus() {
    if (!data) return <QueryFallback query={query} />;
    return (
      <EmptyState
        icon={Radar}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        actionLabel={t('add.title')}
        onAction={openAddWatches}
      />
    );
  }

  // The card's `key` prevents a recycled cell from inheriting an open swipe.
  const renderWatch = ({ item }) => (
    <WatchCard
      key={item.companyCode}
      watch={item}
      onOpen={({ creditCode }) =>
        navigation.navigate('CompanyProfile', { creditCode })
      }
      onUnwatch={company => setRemoval({ company, isVisible: true })}
    />
  );

  const hasWatches = data?.items.length > 0;
  const header = (
    <>
      <ScreenHeader
        title={t('list.title')}
        subtitle={
          data &&
          t('list.watched', { total: data.items.length, limit: data.limit })
        }
        onBack={() => navigation.goBack()}
      />
      {cachedAt !== null && (
        <OfflineBanner asOf={cachedAt} style={styles.control} />
      )}
    </>
  );
  const footer = hasWatches && (
    <BottomActionBar>
      <Button
        variant="secondary"
        icon={FileSpreadsheet}
        label={t('export.action')}
        onPress={() => setIsExportVisible(true)}
      />
      <Button icon={Plus} label={t('list.add')} onPress={openAddWatches} />
    </BottomActionBar>
  );

  return (
    <Screen scroll={!hasWatches} header={header} footer={footer}>
      {hasWatches ? (
        <>
          <SegmentedControl
            label={t('sort.label')}
            options={SORT_KEYS.map(value => ({
              value,
              label: t(`sort.${value}`),
            }))}
            value={sortKey}
            onChange={setSortKey}
            style={styles.control}
          />
          <FlashList
            key={sortKey}
            data={sortWatches(data.items, sortKey)}
            keyExtractor={watch => watch.companyCode}
            renderItem={renderWatch}
            ListFooterComponent={
              <AppText variant="caption" color="textSecondary" align="center">
                {t('list.swipeHint')}
              </AppText>
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            {...refreshProps}
          />
        </>
      ) : (
        renderStatus()
      )}
      <Sheet
        visible={isExportVisible}
        title={t('export.title')}
        onClose={() => setIsExportVisible(false)}
      >
        <ExportForm />
      </Sheet>
      <UnwatchDialog
        visible={removal.isVisible}
        company={removal.company}
        onClose={() => setRemoval({ ...removal, isVisible: false })}
      />
    </Screen>
  );
}
