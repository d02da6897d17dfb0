import { Children } from 'react';
import { Text } from 'react-native';

import { getMaxFontScale, getTextStyle, useTheme } from '../../theme';
import { containsChinese } from '../../utils';

/** Themed text. `color` names a colour token; `tone` overrides it. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  tone,
  weight,
  align,
  style,
  children,
  ...textProps
}) {
  const { colors, tones } = useTheme();
  const isChinese = Children.toArray(children).some(
    child => typeof child === 'string' && containsChinese(child),
  );
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        getTextStyle(variant, { weight, isChinese }),
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
