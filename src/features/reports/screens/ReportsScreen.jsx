import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import {
  ConfirmDialog,
  EmptyState,
  PagedList,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useCachedPages } from '../../../hooks/useCachedPages';
import { openSearch } from '../../../navigation/actions';
import { reportsApi } from '../api/reportsApi';
import { ReportListItem } from '../components/ReportListItem';
import { useReportDeletion } from '../hooks/useReportDeletion';
import { POLLING_OPTIONS } from '../utils/lifecycle';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation('reports');
  const list = useCachedPages(
    reportsApi.endpoints.listReportPages,
    POLLING_OPTIONS,
  );
  const { requestDeletion, dialogProps } = useReportDeletion();
  const header = <ScreenHeader large variant="plain" title={t('list.title')} />;

  if (list.isLoading || list.error) {
    return <QueryFallbackScreen header={header} query={list} />;
  }

  const openReport = report =>
    navigation.navigate('ReportDetail', { reportId: report.id });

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
      <PagedList
        testID="report-list"
        list={list}
        renderItem={renderReport}
        hint={t('list.swipeHint')}
        emptyState={
          <EmptyState
            icon={FileText}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t('list.emptyAction')}
            onAction={() => openSearch(navigation)}
          />
        }
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
