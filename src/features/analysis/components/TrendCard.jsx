import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText, Card, Chip, SectionTitle } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { formatRatio } from '../formatting';
import { listTrendSeries } from '../trend';
import { createStyles } from './TrendCard.styles';
import { TrendChart } from './TrendChart';

export function TrendCard({ analysis }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  const { formatMoney, getLabel } = useFormatters();
  const [selectedKey, setSelectedKey] = useState(null);
  const { points, note } = analysis.trend;
  const allSeries = points.length > 1 ? listTrendSeries(analysis) : [];
  const series =
    allSeries.find(({ key }) => key === selectedKey) ?? allSeries[0];

  function formatValue(value) {
    if (value === null) return t('trend.unavailable');
    return series.ratio
      ? formatRatio(value, series.ratio.format)
      : formatMoney(value, analysis.currency);
  }

  return (
    <Card style={styles.card}>
      <SectionTitle
        title={t('trend.title')}
        caption={series && t('trend.count', { count: points.length })}
        style={styles.title}
      />
      {series ? (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.chipScroller}
            contentContainerStyle={styles.chips}
          >
            {allSeries.map(({ key, ratio }) => (
              <Chip
                key={key}
                label={ratio ? getLabel(ratio.label) : t(`metrics.${key}`)}
                selected={key === series.key}
                onPress={() => setSelectedKey(key)}
              />
            ))}
          </ScrollView>
          <TrendChart
            periods={points.map(point => point.period)}
            values={series.values}
            currentPeriod={analysis.period}
            formatValue={formatValue}
          />
        </>
      ) : (
        <AppText variant="bodySmall" color="textSecondary">
          {t('trend.empty')}
        </AppText>
      )}
      {note && (
        <AppText variant="caption" color="textSecondary">
          {getLabel(note)}
        </AppText>
      )}
    </Card>
  );
}
