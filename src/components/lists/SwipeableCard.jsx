import { useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useStyles, useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { createStyles } from './SwipeableCard.styles';

/**
 * A card with a destructive `action`, `{label, icon, onPress}`, which a swipe, a
 * long press and a screen reader's actions all reach.
 */
export function SwipeableCard({ action, onPress, ...cardProps }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const { label, icon: Icon } = action;

  function handleAction() {
    swipeableRef.current.close();
    action.onPress();
  }

  const renderAction = () => (
    <Touchable
      accessibilityLabel={label}
      aria-hidden={!isSwiped}
      onPress={handleAction}
      style={styles.action}
    >
      <Icon size={20} color={colors.badgeText} />
      <AppText variant="label" color="badgeText">
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <View style={styles.foreground}>
        <Card
          accessibilityActions={[{ name: 'delete', label }]}
          onAccessibilityAction={handleAction}
          onPress={() => !isSwiped && onPress()}
          onLongPress={() => !isSwiped && handleAction()}
          {...cardProps}
        />
      </View>
    </ReanimatedSwipeable>
  );
}
