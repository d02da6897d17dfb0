import { FlashList } from '@shopify/flash-list';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomActionBar,
  Button,
  ConfirmDialog,
  EmptyState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { useCachedPages } from '../../../hooks/useCachedPages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { useRefresh } from '../../companies';
import { QueryFallback } from '../../reports/components/QueryFallback';
import { statementsApi } from '../api/statementsApi';
import { StatementListItem } from '../components/StatementListItem';
import { useStatementDeletion } from '../hooks/useStatementDeletion';
import { isInProgress, POLLING_INTERVAL_MS } from '../utils/lifecycle';
import { createStyles } from './StatementsScreen.styles';

export function StatementsScreen({ navigation }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const list = useCachedPages(statementsApi.endpoints.listStatementPages, {
    isInProgress,
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const { requestDeletion, dialogProps } = useStatementDeletion();
  const refreshProps = useRefresh(list.refetch);
  const header = (
    <ScreenHeader title={t('list.title')} onBack={navigation.goBack} />
  );

  if (list.isLoading || list.error)
    return <QueryFallback header={header} query={list} />;

  const openStatement = ({ id, state }) =>
    navigation.navigate(
      state === 'analysed' ? 'StatementAnalysis' : 'StatementReview',
      { statementId: id },
    );

  const actions = (
    <BottomActionBar note={isOnline ? undefined : t('new.offline')}>
      <Button
        label={t('new.title')}
        icon={Plus}
        disabled={!isOnline}
        onPress={() => navigation.navigate('NewStatement')}
      />
    </BottomActionBar>
  );

  return (
    <Screen header={header} footer={actions}>
      {list.cachedAt !== null && (
        <OfflineBanner asOf={list.cachedAt} style={styles.banner} />
      )}
      {list.items.length === 0 ? (
        <EmptyState
          icon={ChartNoAxesColumn}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      ) : (
        <FlashList
          {...refreshProps}
          data={list.items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <StatementListItem
              key={item.id}
              statement={item}
              onOpen={openStatement}
              onDelete={requestDeletion}
            />
          )}
          ListFooterComponent={
            list.isFetchingNextPage ? (
              <SkeletonList count={1} />
            ) : (
              <AppText variant="caption" color="textSecondary" align="center">
                {t('list.swipeHint')}
              </AppText>
            )
          }
          onEndReached={list.loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
