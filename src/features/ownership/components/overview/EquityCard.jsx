import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Notice, SectionTitle } from '../../../../components';
import { useStyles } from '../../../../theme';
import { formatCount, formatDate } from '../../../../utils';
import { CoverageNote } from '../../../companies';
import { buildEquityChart } from '../../equity';
import { createStyles } from './EquityCard.styles';
import { EquityDonut } from './EquityDonut';
import { EquityLegend } from './EquityLegend';

export function EquityCard({ ownership }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { coverage, isTopTen, periodEnd, registeredCapital, warnings } =
    ownership;
  const count = ownership.neighborhood.holderCount;
  const { isDrawable, slices } = buildEquityChart(ownership);
  const caption = isTopTen
    ? t('equity.topTen')
    : t('equity.holderCount', { count, total: formatCount(count) });
  return (
    <Card testID="equity-card" style={styles.card}>
      <SectionTitle title={t('equity.title')} caption={count > 0 && caption} />
      {count === 0 && (
        <Notice
          tone="neutral"
          icon={CircleDashed}
          title={t(
            coverage.length === 0 ? 'common:notChecked' : 'common:noRecords',
          )}
        />
      )}
      {warnings.includes('over_100_percent') && (
        <Notice
          tone="medium"
          icon={TriangleAlert}
          message={t('equity.overTotal')}
        />
      )}
      {count > 0 && (
        <View style={styles.chart}>
          {isDrawable && (
            <EquityDonut slices={slices} capital={registeredCapital} />
          )}
          <EquityLegend slices={slices} hasSwatches={isDrawable} />
        </View>
      )}
      <View>
        {periodEnd && (
          <AppText variant="caption" color="textSecondary">
            {t('equity.period', { date: formatDate(periodEnd) })}
          </AppText>
        )}
        <CoverageNote coverage={coverage} count={count} />
      </View>
    </Card>
  );
}
