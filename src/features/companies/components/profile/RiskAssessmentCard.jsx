import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Notice, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { findDimension } from '../../dimensions';
import { describeScore, listCoverageGaps } from '../../riskReasons';
import { createStyles } from './RiskAssessmentCard.styles';

function RedFlagRow({ flag, onPress }) {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const { getLabel } = useFormatters();
  return (
    <Touchable onPress={() => onPress(flag.dimension)} style={styles.flag}>
      <Flag size={16} color={tones[flag.level].graphic} />
      <AppText variant="label" tone={flag.level} style={styles.flagText}>
        {getLabel(flag.text)}
      </AppText>
      <ChevronRight size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

function CoverageGaps({ gaps, dimensions }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  const lines = ['unchecked', 'stale'].flatMap(state => {
    const names = gaps
      .filter(({ coverageState }) => coverageState === state)
      .map(gap => getLabel(findDimension(dimensions, gap.dimension)?.label));
    return names.length > 0
      ? t(`risk.${state}`, { names: names.join(t('listSeparator')) })
      : [];
  });
  return (
    <Notice
      tone="neutral"
      icon={CircleDashed}
      title={lines.join('\n')}
      message={t('risk.gapExplanation')}
      style={styles.gaps}
    />
  );
}

/** The reasons for the risk level: score, red flags and coverage gaps. */
export function RiskAssessmentCard({ risk, dimensions, onOpenDimension }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const gaps = listCoverageGaps(risk);
  const hasLitigation = Object.values(risk.litigationRoles).some(
    count => count > 0,
  );
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          {t('risk.title')}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {describeScore(risk, t)}
        </AppText>
        {hasLitigation && (
          <AppText variant="caption" color="textSecondary">
            {t('risk.litigationRoles', risk.litigationRoles)}
          </AppText>
        )}
      </View>
      {risk.redFlags.map(flag => (
        <RedFlagRow
          key={`${flag.dimension}/${flag.level}`}
          flag={flag}
          onPress={onOpenDimension}
        />
      ))}
      {gaps.length > 0 && <CoverageGaps gaps={gaps} dimensions={dimensions} />}
    </Card>
  );
}
