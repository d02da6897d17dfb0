import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '../../../components';

/** The screen for a `useReport` result that has no data. */
export function ReportFallback({ header, query }) {
  const { t } = useTranslation('reports');
  return (
    <QueryFallbackScreen
      header={header}
      query={query}
      namespace="reports"
      notFound={{ title: t('notFound.title'), message: t('notFound.message') }}
    />
  );
}
