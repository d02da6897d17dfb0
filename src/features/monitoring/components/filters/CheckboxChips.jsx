import { View } from 'react-native';

import { AppText, Chip } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './CheckboxChips.styles';

/** `options` are `{value, label}`. */
export function CheckboxChips({ label, options, selectedValues, onToggle }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <AppText role="heading" variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.options}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            aria-checked={selectedValues.includes(option.value)}
            selected={selectedValues.includes(option.value)}
            onPress={() => onToggle(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
