import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  getRiskTone,
  RiskLevelTag,
  SwipeableCard,
  Tag,
} from '../../../components';
import { UNKNOWN_VALUE, useFormatters } from '../../../utils';
import { describePeriod } from '../../statements';
import { getReportStatus } from '../utils/lifecycle';
import { ReportHeading } from './ReportHeading';
import { ReportStatusTag } from './ReportStatusTag';

function Score({ report }) {
  const { t } = useTranslation('reports');
  return (
    <View>
      <AppText
        variant="headline"
        align="center"
        tone={getRiskTone(report.riskLevel)}
      >
        {report.riskScore ?? UNKNOWN_VALUE}
      </AppText>
      <AppText variant="micro" align="center" color="textSecondary">
        {t('list.score')}
      </AppText>
    </View>
  );
}

export function ReportListItem({ report, onOpen, onDelete }) {
  const { t } = useTranslation('reports');
  const { formatRelativeDateTime } = useFormatters();
  const hasLevel = report.riskLevel !== null;
  const isFinancial = report.kind === 'financial';
  const accessibilityLabel = [
    report.companyName,
    isFinancial &&
      t('financial.subject', { period: describePeriod(report.period, t) }),
    hasLevel && t(`common:riskLevel.${report.riskLevel}`),
    t(`status.${getReportStatus(report)}`),
    formatRelativeDateTime(report.createdAt),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SwipeableCard
      accessibilityLabel={accessibilityLabel}
      action={{
        label: t('common:actions.delete'),
        icon: Trash,
        onPress: () => onDelete(report),
      }}
      onPress={() => onOpen(report)}
    >
      <ReportHeading
        report={report}
        trailing={
          hasLevel &&
          report.riskLevel !== 'incomplete' && <Score report={report} />
        }
      >
        {hasLevel && <RiskLevelTag level={report.riskLevel} />}
        {isFinancial && (
          <Tag tone="info" icon={ChartColumn} label={t('financial.title')} />
        )}
        <ReportStatusTag report={report} />
      </ReportHeading>
    </SwipeableCard>
  );
}
