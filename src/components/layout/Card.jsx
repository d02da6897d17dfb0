import { View } from 'react-native';

import { useStyles } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { createStyles } from './Card.styles';

export function Card({ padded = true, style, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, padded && styles.padded, style]}
      {...containerProps}
    />
  );
}
