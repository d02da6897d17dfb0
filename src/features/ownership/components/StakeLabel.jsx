import { View } from 'react-native';

import { AppText } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './StakeLabel.styles';

export function StakeLabel({ label }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.label}>
      <AppText
        variant="tag"
        tone="info"
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </View>
  );
}
