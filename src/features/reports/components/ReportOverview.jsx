import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Card, Divider, RiskLevelTag } from '../../../components';
import { useStyles } from '../../../theme';
import { getBandIndex, getLevelBasis, RISK_BANDS } from '../utils/riskBands';
import { ReportHeading } from './ReportHeading';
import { createStyles } from './ReportOverview.styles';
import { ReportStatusTag } from './ReportStatusTag';
import { RiskGauge } from './RiskGauge';

// Below this window width, the status tag moves under the company name.
const INLINE_STATUS_MIN_WIDTH = 360;

export function ReportOverview({ report }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { risk } = report.snapshot;
  const isNarrow = useWindowDimensions().width < INLINE_STATUS_MIN_WIDTH;
  const statusTag = <ReportStatusTag report={report} />;
  return (
    <Card style={styles.card}>
      <ReportHeading report={report} trailing={!isNarrow && statusTag}>
        {isNarrow && statusTag}
      </ReportHeading>
      <Divider />
      <View style={styles.assessment}>
        <RiskGauge risk={risk} />
        <View style={styles.level}>
          <RiskLevelTag level={risk.level} />
          <AppText variant="bodySmall" color="textSecondary">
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
