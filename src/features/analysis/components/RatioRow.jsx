import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Tag, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { attachMinusSigns } from '../../../utils/text';
import { fillExpression, formatRatio } from '../formatting';
import { QuartileBand } from './QuartileBand';
import { RatioDefinition } from './RatioDefinition';
import { createStyles } from './RatioRow.styles';

const POSITION_TONES = {
  top_quartile: 'low',
  better_than_median: 'low',
  at_median: 'neutral',
  worse_than_median: 'medium',
  bottom_quartile: 'high',
};

function RatioTag({ ratio: { isUnreliable, position } }) {
  const { t } = useTranslation('analysis');
  if (isUnreliable) {
    return (
      <Tag tone="medium" icon={TriangleAlert} label={t('ratios.unreliable')} />
    );
  }
  return (
    position && (
      <Tag tone={POSITION_TONES[position]} label={t(`positions.${position}`)} />
    )
  );
}

/** Pressing the row toggles the ratio's definition and exact operands. */
export function RatioRow({ ratio, currency, showCaption }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatMoney, getLabel } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { benchmark, format, value, isUnreliable } = ratio;
  const calculation = ratio.operands.every(operand => operand.value === null)
    ? getLabel(ratio.formula)
    : attachMinusSigns(
        fillExpression(ratio, amount => formatMoney(amount, currency)),
      );
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Touchable
      testID={`ratio-${ratio.key}`}
      aria-expanded={isExpanded}
      accessibilityHint={t('ratios.hint')}
      style={styles.row}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <View style={styles.heading}>
        <View style={styles.name}>
          <AppText variant="bodyStrong" style={styles.label}>
            {getLabel(ratio.label)}
          </AppText>
          <RatioTag ratio={ratio} />
        </View>
        <AppText
          variant="heading"
          align="right"
          color={
            value === null || isUnreliable ? 'textSecondary' : 'textPrimary'
          }
          style={styles.value}
        >
          {value === null
            ? t('ratios.unavailable')
            : formatRatio(value, format)}
        </AppText>
      </View>
      <View style={styles.calculation}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {calculation}
        </AppText>
        <Chevron size={14} color={colors.textSecondary} />
      </View>
      {isExpanded && <RatioDefinition ratio={ratio} currency={currency} />}
      {ratio.remarks.map(remark => (
        <AppText
          key={remark.en}
          variant="caption"
          tone={isUnreliable ? 'medium' : undefined}
        >
          {getLabel(remark)}
        </AppText>
      ))}
      {benchmark && (
        <QuartileBand
          benchmark={benchmark}
          format={format}
          value={ratio.position ? value : null}
        />
      )}
      {(showCaption || !benchmark) && (
        <AppText variant="micro" color="textSecondary">
          {benchmark ? getLabel(benchmark.caption) : t('ratios.noBenchmark')}
        </AppText>
      )}
    </Touchable>
  );
}
