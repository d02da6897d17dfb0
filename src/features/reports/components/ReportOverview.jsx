import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Divider, RiskLevelTag } from '../../../components';
import { useStyles } from '../../../theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { getBandIndex, getLevelBasis, RISK_BANDS } from '../utils/riskBands';
import { ReportHeading } from './ReportHeading';
import { createStyles } from './ReportOverview.styles';
import { ReportStatusTag } from './ReportStatusTag';
import { RiskGauge } from './RiskGauge';

// The status tag moves under a longer company name.
const MAX_INLINE_NAME_LENGTH = 12;

export function ReportOverview({ report }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { risk } = report.snapshot;
  const isNarrow = useIsNarrow();
  const isTagBelow =
    isNarrow || report.companyName.length > MAX_INLINE_NAME_LENGTH;
  const statusTag = <ReportStatusTag report={report} />;
  return (
    <Card style={styles.card}>
      <ReportHeading report={report} trailing={!isTagBelow && statusTag}>
        {isTagBelow && statusTag}
      </ReportHeading>
      <Divider />
      <View style={isNarrow ? styles.column : styles.row}>
        <RiskGauge risk={risk} />
        <View style={isNarrow ? styles.column : styles.level}>
          <View>
            <RiskLevelTag level={risk.level} />
          </View>
          <AppText
            variant="bodySmall"
            color="textSecondary"
            align={isNarrow ? 'center' : 'left'}
          >
            {t(
              `levelBasis.${getLevelBasis(risk)}`,
              RISK_BANDS[getBandIndex(risk.level)],
            )}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
