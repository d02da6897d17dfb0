import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useHasLargeText, useStyles } from '../../theme';
import { ButtonIconContext } from '../buttons/ButtonIconContext';
import { AppText } from '../text/AppText';
import { createStyles } from './BottomActionBar.styles';

const MIN_WIDTH_FOR_ICONS = 375;
// The bar does not scroll, so its note must leave room for the screen's content.
const MAX_NOTE_SCALE = 1.3;

/**
 * Lays out buttons in a row, or in a column for large text. The last one is
 * the main action and is wider.
 */
export function BottomActionBar({ note, style, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const isColumn = useHasLargeText();
  const actions = Children.toArray(children);
  const hasIcons =
    actions.length === 1 || width / fontScale >= MIN_WIDTH_FOR_ICONS;

  function getActionStyle(index) {
    if (isColumn) return undefined;
    return index === actions.length - 1 ? styles.mainAction : styles.action;
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
        style,
      ]}
    >
      {note ? (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_NOTE_SCALE}
        >
          {note}
        </AppText>
      ) : null}
      <ButtonIconContext value={hasIcons}>
        <View style={isColumn ? styles.column : styles.row}>
          {actions.map((action, index) => (
            <View key={action.key} style={getActionStyle(index)}>
              {action}
            </View>
          ))}
        </View>
      </ButtonIconContext>
    </View>
  );
}
