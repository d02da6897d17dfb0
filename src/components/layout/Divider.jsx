import { View } from 'react-native';

import { useStyles } from '../../theme';
import { createStyles } from './Divider.styles';

export function Divider({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.divider, style]} />;
}
