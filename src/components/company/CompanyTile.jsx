import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { getTradeName } from '../../utils';
import { AppText } from '../text/AppText';
import { createStyles } from './CompanyTile.styles';

const MONOGRAM_COLOR_COUNT = 6;
const TWO_LINE_MINIMUM_SIZE = 44;

function getColorToken(seed) {
  const hash = Array.from(seed).reduce(
    (total, character) => (total * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return `monogram${(hash % MONOGRAM_COLOR_COUNT) + 1}`;
}

/** A decorative tile: the full name is always rendered beside it. */
export function CompanyTile({ name, creditCode, size = 44, style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const tradeName = getTradeName(name, size >= TWO_LINE_MINIMUM_SIZE ? 4 : 2);
  const fontSize = Math.round(
    size * (size >= TWO_LINE_MINIMUM_SIZE ? 0.3 : 0.35),
  );
  const backgroundColor = colors[getColorToken(creditCode ?? name)];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.27,
          backgroundColor,
        },
        style,
      ]}
    >
      <AppText
        weight="bold"
        color="monogramText"
        align="center"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize + 3 }}
      >
        {tradeName.replace(/^(..)(.+)$/u, '$1\n$2')}
      </AppText>
    </View>
  );
}
