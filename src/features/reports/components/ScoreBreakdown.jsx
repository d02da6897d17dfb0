import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, DetailCard, Divider, Tag } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { UNKNOWN_VALUE, useFormatters } from '../../../utils';
import { isComponentUnknown, MAX_SCORE } from '../utils/riskBands';
import { createStyles } from './ScoreBreakdown.styles';

// The points of a full bar, unless a component has more.
const MIN_SCALE_POINTS = 20;

function ComponentRow({ component, label, tone, scalePoints }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const { formatCount } = useFormatters();
  const { recordCount, weight, points, coverageState } = component;
  const isUnknown = isComponentUnknown(component);
  const color = points > 0 ? 'textPrimary' : 'textSecondary';
  return (
    <View accessible style={styles.row}>
      <AppText variant="bodySmall" color={color} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.graphic}>
        {(coverageState === 'current' || points > 0) && (
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * points) / scalePoints}%`,
                  backgroundColor: tones[tone].graphic,
                },
              ]}
            />
          </View>
        )}
        {coverageState !== 'current' && (
          <Tag
            tone={coverageState === 'stale' ? 'medium' : 'neutral'}
            label={t(
              coverageState === 'stale'
                ? 'breakdown.stale'
                : 'common:notChecked',
            )}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        align="right"
        style={styles.formula}
      >
        {`${isUnknown ? UNKNOWN_VALUE : formatCount(recordCount)} × ${weight}`}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={color}
        align="right"
        style={styles.points}
      >
        {isUnknown ? UNKNOWN_VALUE : formatCount(points)}
      </AppText>
    </View>
  );
}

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
          <ComponentRow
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
