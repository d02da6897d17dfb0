import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import { createStyles } from './SegmentedControl.styles';

export function SegmentedControl({ options, value, onChange, label, style }) {
  const styles = useStyles(createStyles);
  return (
    <View
      role="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'actionText' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
