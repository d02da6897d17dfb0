import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../../components';

/** QueryFallback for registry data. `subject` is 'company' or 'record'. */
export function CompanyFallback({ subject, ...fallbackProps }) {
  const { t } = useTranslation('companies');
  return (
    <QueryFallback
      notFound={{
        title: t(`notFound.${subject}.title`),
        message: t(`notFound.${subject}.message`),
      }}
      errorTitle={t('unavailable')}
      offlineTitle={t('unavailable')}
      {...fallbackProps}
    />
  );
}
