import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../utils';
import { CompanyHeading } from './CompanyHeading';

export function ReportHeading({ report, ...headingProps }) {
  const { t } = useTranslation('reports');
  const { formatRelativeDateTime } = useFormatters();
  return (
    <CompanyHeading
      name={report.companyName}
      creditCode={report.companyCode}
      caption={t('caption', {
        time: formatRelativeDateTime(report.createdAt),
        count: report.groups.length,
      })}
      {...headingProps}
    />
  );
}
