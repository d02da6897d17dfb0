import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '../../../components';

/** The screen for a `useReferral` result that has no data. */
export function ReferralFallback({ header, query }) {
  const { t } = useTranslation('referrals');
  return (
    <QueryFallbackScreen
      header={header}
      query={query}
      notFound={{ title: t('detail.notFound') }}
    />
  );
}
