import { Children } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useStyles } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './BottomActionBar.styles';

/** Lays out buttons in a row; the last one is the main action and is wider. */
export function BottomActionBar({ note, style, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const actions = Children.toArray(children);
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
        style,
      ]}
    >
      {note ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {note}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <View
            key={action.key}
            style={
              index === actions.length - 1 ? styles.mainAction : styles.action
            }
          >
            {action}
          </View>
        ))}
      </View>
    </View>
  );
}
