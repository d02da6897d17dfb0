import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  getRiskTone,
  IconTile,
  Notice,
  Tag,
  Touchable,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { findDimension } from '../../companies';
import { describeScore, listCoverageGaps } from '../riskReasons';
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
      title={t('risk.gapExplanation')}
      message={lines.join('\n')}
      style={styles.gaps}
    />
  );
}

/** The reasons for the risk level. Coverage gaps stay visible while collapsed. */
export function RiskAssessmentCard({
  risk,
  dimensions,
  isExpanded,
  onToggle,
  onOpenDimension,
}) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { litigationRoles, redFlags } = risk;
  const gaps = listCoverageGaps(risk);
  const hasLitigation = Object.values(litigationRoles).some(count => count > 0);
  const hasDetails = hasLitigation || redFlags.length > 0;
  const Header = hasDetails ? Touchable : View;
  const toggleProps = hasDetails && {
    'aria-expanded': isExpanded,
    onPress: onToggle,
  };
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Card padded={false} style={styles.card}>
      <Header style={styles.header} {...toggleProps}>
        <IconTile icon={Gauge} tone={getRiskTone(risk.level)} />
        <View style={styles.summary}>
          <AppText variant="bodyStrong">{describeScore(risk, t)}</AppText>
          {redFlags.length > 0 && (
            <Tag
              icon={Flag}
              tone={redFlags[0].level}
              label={t('risk.flagCount', { count: redFlags.length })}
            />
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.direction}
          >
            {t('risk.scoreDirection')}
          </AppText>
        </View>
        {hasDetails && <Chevron size={18} color={colors.textSecondary} />}
      </Header>
      {isExpanded && hasLitigation && (
        <AppText variant="caption" color="textSecondary" style={styles.roles}>
          {t('risk.litigationRoles', litigationRoles)}
        </AppText>
      )}
      {isExpanded &&
        redFlags.map(flag => (
          <RedFlagRow
            key={flag.dimension}
            flag={flag}
            onPress={onOpenDimension}
          />
        ))}
      {gaps.length > 0 && <CoverageGaps gaps={gaps} dimensions={dimensions} />}
    </Card>
  );
}
