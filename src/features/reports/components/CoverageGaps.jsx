import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, DetailCard, ExpandButton, Tag } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './CoverageGaps.styles';

const COLLAPSED_GAP_COUNT = 8;

const isStale = ({ state }) => state === 'stale';

export function CoverageGaps({ snapshot: { coverageGaps } }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  if (coverageGaps.length === 0) return null;

  const gaps = [...coverageGaps].sort(
    (first, second) =>
      second.isScoreInput - first.isScoreInput ||
      isStale(second) - isStale(first),
  );
  return (
    <DetailCard
      title={t('gaps.title')}
      caption={t('sources.dimensionCount', { count: gaps.length })}
    >
      <View style={styles.content}>
        <AppText variant="bodySmall" color="textSecondary">
          {t('gaps.message')}
        </AppText>
        <View style={styles.tags}>
          {gaps
            .slice(0, isExpanded ? undefined : COLLAPSED_GAP_COUNT)
            .map(gap => (
              <Tag
                key={gap.key}
                tone={isStale(gap) ? 'medium' : 'neutral'}
                label={
                  isStale(gap)
                    ? t('gaps.stale', { label: getLabel(gap.label) })
                    : getLabel(gap.label)
                }
              />
            ))}
        </View>
      </View>
      {gaps.length > COLLAPSED_GAP_COUNT && (
        <ExpandButton
          isExpanded={isExpanded}
          totalCount={gaps.length}
          onChange={setIsExpanded}
        />
      )}
    </DetailCard>
  );
}
