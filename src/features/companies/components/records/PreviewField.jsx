import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useHasLargeText, useStyles } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { FieldValue } from './FieldValue';
import { createStyles } from './PreviewField.styles';

/** A labelled value of a record's preview, cut after `lineCount` lines. */
export function PreviewField({ field, value, lineCount }) {
  const styles = useStyles(createStyles);
  const { getLabel, language } = useFormatters();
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
      <FieldValue
        field={field}
        value={value}
        variant="label"
        numberOfLines={isChain ? undefined : lineCount}
        style={isRow && styles.value}
      />
    </View>
  );
}
