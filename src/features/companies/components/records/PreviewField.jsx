import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useHasLargeText, useStyles } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { formatFieldValue } from '../../records';
import { createStyles } from './PreviewField.styles';

/** A labelled value of a record's preview, cut after `lineCount` lines. */
export function PreviewField({ field, value, lineCount }) {
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const { getLabel, language } = formatters;
  const isRow = !useHasLargeText();
  const labelStyle = language === 'zh' ? styles.narrowLabel : styles.label;
  // A chain of holdings is misleading without its last steps.
  const isChain = field.key.endsWith('_path');
  return (
    <View style={isRow && styles.row}>
      <AppText
        variant="bodySmall"
        color="textSecondary"
        style={isRow && labelStyle}
      >
        {getLabel(field.label)}
      </AppText>
      <AppText
        variant="label"
        numberOfLines={isChain ? undefined : lineCount}
        style={isRow && styles.value}
      >
        {formatFieldValue(field, value, formatters)}
      </AppText>
    </View>
  );
}
