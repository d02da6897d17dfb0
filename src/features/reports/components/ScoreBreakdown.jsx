import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, DetailCard, Divider } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { MAX_SCORE } from '../utils/riskBands';
import { createStyles } from './ScoreBreakdown.styles';
import { ScoreComponentRow } from './ScoreComponentRow';

// The points of a full bar, unless a component has more.
const MIN_SCALE_POINTS = 20;

export function ScoreBreakdown({ snapshot: { risk, componentLabels } }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { formatCount, getLabel } = useFormatters();
  const components = [...risk.components].sort(
    (first, second) => second.points - first.points,
  );
  const totalPoints = components.reduce(
    (total, { points }) => total + points,
    0,
  );
  const scalePoints = Math.max(
    MIN_SCALE_POINTS,
    ...components.map(({ points }) => points),
  );
  const { plaintiffCount, defendantCount, otherCount } = risk.litigationRoles;
  const notes = [
    plaintiffCount + defendantCount + otherCount > 0 &&
      t(otherCount > 0 ? 'breakdown.rolesWithOther' : 'breakdown.roles', {
        plaintiffCount: formatCount(plaintiffCount),
        defendantCount: formatCount(defendantCount),
        otherCount: formatCount(otherCount),
      }),
    totalPoints > MAX_SCORE &&
      t('breakdown.capped', {
        totalPoints: formatCount(totalPoints),
        maxScore: MAX_SCORE,
      }),
    components.some(({ coverageState }) => coverageState !== 'current') &&
      t('breakdown.partial'),
  ].filter(Boolean);
  const getTone = dimension =>
    risk.redFlags.find(flag => flag.dimension === dimension)?.level ?? 'medium';

  return (
    <DetailCard title={t('breakdown.title')} caption={t('breakdown.caption')}>
      <View style={styles.content}>
        {components.map(component => (
          <ScoreComponentRow
            key={component.dimension}
            component={component}
            label={t(
              `breakdown.labels.${component.dimension}`,
              getLabel(componentLabels[component.dimension]),
            )}
            tone={getTone(component.dimension)}
            scalePoints={scalePoints}
          />
        ))}
        {notes.length > 0 && <Divider style={styles.divider} />}
        {notes.map(note => (
          <AppText key={note} variant="caption" color="textSecondary">
            {note}
          </AppText>
        ))}
      </View>
    </DetailCard>
  );
}
