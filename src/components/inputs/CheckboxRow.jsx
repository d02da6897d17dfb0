import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { ListRow } from '../lists/ListRow';
import { createStyles } from './CheckboxRow.styles';

export function CheckboxRow({ checked, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      showChevron={false}
      trailing={
        <View style={[styles.box, checked && styles.checked]}>
          {checked && (
            <Check size={15} strokeWidth={3} color={colors.actionText} />
          )}
        </View>
      }
      {...rowProps}
    />
  );
}
