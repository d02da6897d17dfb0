import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.64 };

/** A Pressable with the button role and the shared pressed state. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role={pressableProps.accessibilityRole ? undefined : 'button'}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
