import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { QueryFallback } from '../../reports/components/QueryFallback';
import { statementsApi } from '../api/statementsApi';
import { RecognitionStatus } from '../components/RecognitionStatus';
import { StatementEditor } from '../components/review/StatementEditor';
import { useStatement } from '../hooks/useStatement';
import { useStatementDraft } from '../hooks/useStatementDraft';
import { isInProgress } from '../utils/lifecycle';

function LoadedStatement({ header, statement, accounts, cachedAt }) {
  const editing = useStatementDraft(statement);
  const [isTyping, setIsTyping] = useState(false);
  const isRefused =
    statement.state === 'failed' && !isTyping && !editing.isRestored;

  if (!editing.draft) return <QueryFallback header={header} query={{}} />;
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
  const statementQuery = useStatement(statementId);
  const accountsQuery = useCachedQuery(statementsApi.endpoints.listAccounts);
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
    <QueryFallback header={header} query={pendingQuery} />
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
