import { useTranslation } from 'react-i18next';

import { CompanyHeading } from '../../../components';
import { useFormatters } from '../../../utils';
import { describePeriod } from '../../statements';

export function ReportHeading({ report, ...headingProps }) {
  const { t } = useTranslation('reports');
  const { formatRelativeDateTime } = useFormatters();
  return (
    <CompanyHeading
      name={report.companyName}
      creditCode={report.companyCode}
      caption={t(
        report.kind === 'financial' ? 'financial.caption' : 'caption',
        {
          time: formatRelativeDateTime(report.createdAt),
          count: report.groups.length,
          period: report.period && describePeriod(report.period, t),
        },
      )}
      {...headingProps}
    />
  );
}
