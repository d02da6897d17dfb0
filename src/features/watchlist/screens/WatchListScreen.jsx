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
  ConfirmDialog,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Sheet,
  SkeletonList,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useRefresh } from '../../companies';
import { useWatchActions, useWatchList } from '../../monitoring';
import { ExportForm } from '../components/ExportForm';
import { WatchCard } from '../components/WatchCard';
import { SORT_KEYS, sortWatches } from '../sorting';
import { createStyles } from './WatchListScreen.styles';

export function WatchListScreen({ navigation }) {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const { data, error, cachedAt, refetch } = useWatchList();
  const { unwatchCompany, isPending } = useWatchActions();
  const refreshProps = useRefresh(refetch);
  const [sortKey, setSortKey] = useState('risk');
  const [isExportVisible, setIsExportVisible] = useState(false);
  const [removal, setRemoval] = useState({ company: null, isVisible: false });
  const openAddWatches = () => navigation.navigate('AddWatches');
  const closeRemoval = () => setRemoval({ ...removal, isVisible: false });

  async function confirmRemoval() {
    await unwatchCompany(removal.company.creditCode);
    closeRemoval();
  }

  function renderStatus() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data) return <SkeletonList />;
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
      <ConfirmDialog
        destructive
        visible={removal.isVisible}
        title={t('removal.title')}
        message={t('removal.message', { name: removal.company?.name })}
        confirmLabel={t('monitoring:unwatch.action')}
        loading={isPending}
        onConfirm={confirmRemoval}
        onCancel={closeRemoval}
      />
    </Screen>
  );
}
