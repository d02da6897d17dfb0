import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { usePolledQuery } from '../../../hooks/usePolledQuery';
import { statementsApi } from '../api/statementsApi';
import { RecognitionStatus } from '../components/RecognitionStatus';
import { StatementEditor } from '../components/review/StatementEditor';
import { useStatementDraft } from '../hooks/useStatementDraft';
import { isInProgress, POLLING_OPTIONS } from '../utils/lifecycle';

function LoadedStatement({ header, statement, accounts, cachedAt }) {
  const editing = useStatementDraft(statement);
  const [isTyping, setIsTyping] = useState(false);
  const isRefused =
    statement.state === 'failed' && !isTyping && !editing.isRestored;

  if (!editing.draft) {
    return (
      <Screen scroll header={header}>
        <SkeletonList />
      </Screen>
    );
  }
  if (isInProgress(statement) || isRefused) {
    return (
      <RecognitionStatus
        header={header}
        statement={statement}
        cachedAt={cachedAt}
        onType={() => setIsTyping(true)}
      />
    );
  }
  return (
    <StatementEditor
      header={header}
      statement={statement}
      accounts={accounts}
      cachedAt={cachedAt}
      editing={editing}
    />
  );
}

export function StatementReviewScreen({ navigation, route }) {
  const { t } = useTranslation('statements');
  const { statementId } = route.params;
  const statementQuery = usePolledQuery(
    statementsApi.endpoints.getStatement,
    { statementId },
    POLLING_OPTIONS,
  );
  const accountsQuery = useCachedQuery(
    statementsApi.endpoints.listAccounts,
    undefined,
    { refetchOnMountOrArgChange: false },
  );
  const pendingQuery = [statementQuery, accountsQuery].find(
    query => !query.data,
  );
  const header = (
    <ScreenHeader
      title={t('review.title')}
      subtitle={statementQuery.data?.companyName}
      onBack={navigation.goBack}
    />
  );

  return pendingQuery ? (
    <QueryFallbackScreen
      header={header}
      query={pendingQuery}
      namespace="statements"
      notFound={{ title: t('notFound.title'), message: t('notFound.message') }}
    />
  ) : (
    <LoadedStatement
      key={statementId}
      header={header}
      statement={statementQuery.data}
      accounts={accountsQuery.data.items}
      cachedAt={statementQuery.cachedAt}
    />
  );
}
