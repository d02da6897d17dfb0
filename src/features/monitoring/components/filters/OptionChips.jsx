import { View } from 'react-native';

import { AppText, Chip } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './OptionChips.styles';

/** `options` are `{value, label}`; `role` is 'checkbox' or 'radio'. */
export function OptionChips({
  title,
  options,
  selectedValues,
  role = 'checkbox',
  onPress,
}) {
  const styles = useStyles(createStyles);
  return (
    <View>
      {title && (
        <AppText role="heading" variant="label" color="textSecondary">
          {title}
        </AppText>
      )}
      <View style={styles.options}>
        {options.map(({ value, label }) => (
          <Chip
            key={value ?? label}
            role={role}
            label={label}
            aria-checked={selectedValues.includes(value)}
            selected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </View>
  );
}
