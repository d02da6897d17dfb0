import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ConfirmDialog,
  EmptyState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { openSearch } from '../../../navigation/actions';
import { useStyles } from '../../../theme';
import { useRefresh } from '../../companies';
import { QueryFallback } from '../components/QueryFallback';
import { ReportListItem } from '../components/ReportListItem';
import { useReportDeletion } from '../hooks/useReportDeletion';
import { useReportList } from '../hooks/useReportList';
import { createStyles } from './ReportsScreen.styles';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const list = useReportList();
  const { requestDeletion, dialogProps } = useReportDeletion();
  const refreshProps = useRefresh(list.refetch);
  const header = <ScreenHeader large variant="plain" title={t('list.title')} />;

  if (list.isLoading || list.error)
    return <QueryFallback header={header} query={list} />;

  const openReport = report =>
    navigation.navigate('ReportDetail', { reportId: report.id });
  const footer = list.isFetchingNextPage ? (
    <SkeletonList count={1} />
  ) : (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('list.swipeHint')}
    </AppText>
  );

  // The row's `key` prevents a recycled cell from inheriting an open swipe.
  const renderReport = ({ item }) => (
    <ReportListItem
      key={item.id}
      report={item}
      onOpen={openReport}
      onDelete={requestDeletion}
    />
  );

  return (
    <Screen header={header}>
      {list.cachedAt !== null && (
        <OfflineBanner asOf={list.cachedAt} style={styles.banner} />
      )}
      {list.reports.length === 0 ? (
        <EmptyState
          icon={FileText}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          actionLabel={t('list.emptyAction')}
          onAction={() => openSearch(navigation)}
        />
      ) : (
        <FlashList
          testID="report-list"
          data={list.reports}
          keyExtractor={report => report.id}
          renderItem={renderReport}
          ListFooterComponent={footer}
          maintainVisibleContentPosition={{ disabled: true }}
          {...refreshProps}
          onEndReached={list.loadNextPage}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.content}
        />
      )}
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
