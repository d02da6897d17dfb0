import { View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText } from './AppText';
import { createStyles } from './SectionTitle.styles';

export function SectionTitle({ title, caption, action, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {caption ? (
        <AppText variant="bodySmall" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}
