import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Chip } from '../buttons/Chip';
import { AppText } from '../text/AppText';
import { createStyles } from './ChoiceChips.styles';

export function ChoiceChips({
  label,
  values,
  selectedValue,
  describeValue,
  onSelect,
}) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {values.map(value => (
          <Chip
            key={value}
            role="radio"
            label={describeValue(value)}
            aria-checked={value === selectedValue}
            selected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}
