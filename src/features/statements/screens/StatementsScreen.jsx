import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  ConfirmDialog,
  EmptyState,
  PagedList,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useCachedPages } from '../../../hooks/useCachedPages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { statementsApi } from '../api/statementsApi';
import { StatementListItem } from '../components/StatementListItem';
import { useStatementDeletion } from '../hooks/useStatementDeletion';
import { POLLING_OPTIONS } from '../utils/lifecycle';

export function StatementsScreen({ navigation }) {
  const { t } = useTranslation('statements');
  const isOnline = useIsOnline();
  const list = useCachedPages(
    statementsApi.endpoints.listStatementPages,
    POLLING_OPTIONS,
  );
  const { requestDeletion, dialogProps } = useStatementDeletion();
  const header = (
    <ScreenHeader title={t('list.title')} onBack={navigation.goBack} />
  );

  if (list.isLoading || list.error) {
    return <QueryFallbackScreen header={header} query={list} />;
  }

  const openStatement = ({ id, state }) =>
    navigation.navigate(
      state === 'analysed' ? 'StatementAnalysis' : 'StatementReview',
      { statementId: id },
    );

  // The row's `key` prevents a recycled cell from inheriting an open swipe.
  const renderStatement = ({ item }) => (
    <StatementListItem
      key={item.id}
      statement={item}
      onOpen={openStatement}
      onDelete={requestDeletion}
    />
  );

  const footer = (
    <BottomActionBar note={!isOnline && t('new.offline')}>
      <Button
        label={t('new.title')}
        icon={Plus}
        disabled={!isOnline}
        onPress={() => navigation.navigate('NewStatement')}
      />
    </BottomActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <PagedList
        list={list}
        renderItem={renderStatement}
        hint={t('list.swipeHint')}
        emptyState={
          <EmptyState
            icon={ChartNoAxesColumn}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
      <ConfirmDialog {...dialogProps} />
    </Screen>
  );
}
