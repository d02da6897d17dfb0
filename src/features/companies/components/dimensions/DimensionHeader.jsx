import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CountBadge, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import {
  COVERAGE_LABEL_KEYS,
  getDimensionTone,
  getEmptyLabelKey,
  getListState,
} from '../../dimensions';
import { DimensionIcon } from '../records/DimensionIcon';
import { createStyles } from './DimensionHeader.styles';

const COVERAGE_MARKS = {
  partial: { icon: CircleDashed, tone: 'neutral' },
  stale: { icon: ClockAlert, tone: 'medium' },
  truncated: { icon: CircleDashed, tone: 'medium' },
  unchecked: { icon: CircleDashed, tone: 'neutral' },
};

function StatusLine({ text, icon: Icon, tone = 'neutral', weight }) {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  return (
    <View style={styles.statusLine}>
      {Icon && <Icon size={12} strokeWidth={2.25} color={tones[tone].text} />}
      <AppText
        variant="caption"
        tone={tone}
        weight={weight}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The toggle of a dimension, which states its count and coverage while collapsed. */
export function DimensionHeader({ dimension, isExpanded, onToggle }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { getLabel } = useFormatters();
  const { count, isUndetermined } = dimension;
  const coverageState = getListState(dimension);
  const label = getLabel(dimension.label);
  const emptyText = count === 0 ? t(getEmptyLabelKey(dimension)) : null;
  const coverageMark = COVERAGE_MARKS[coverageState];
  const coverageText = coverageMark && t(COVERAGE_LABEL_KEYS[coverageState]);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityLabel={[label, String(count), emptyText, coverageText]
        .filter(Boolean)
        .join(', ')}
      onPress={onToggle}
      style={styles.header}
    >
      <DimensionIcon
        dimension={dimension}
        count={count}
        style={coverageState === 'unchecked' && styles.uncheckedIcon}
      />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.text}>
            {label}
          </AppText>
          <CountBadge count={count} tone={getDimensionTone(dimension, count)} />
        </View>
        {emptyText && (
          <StatusLine
            text={emptyText}
            icon={coverageMark || isUndetermined ? null : CircleCheck}
            tone={!coverageMark && dimension.tab === 'risk' ? 'low' : 'neutral'}
          />
        )}
        {coverageMark && (
          <StatusLine text={coverageText} weight="semibold" {...coverageMark} />
        )}
      </View>
      <Chevron size={18} color={colors.textSecondary} />
    </Touchable>
  );
}
