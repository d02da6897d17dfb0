import { View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './PartyNode.styles';

/** A box of the graph. A `caption` with a `tone` also colours the outline. */
export function PartyNode({
  title,
  caption,
  colorName = 'borderControl',
  lineCount = 2,
  captionLineCount = 1,
  maximumFontScale = 1.15,
  isRoot = false,
  isGroup = false,
  style,
  ...containerProps
}) {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const tone = isRoot ? undefined : caption?.tone;
  return (
    <Container
      accessible
      style={[
        styles.node,
        { borderColor: tone ? tones[tone].graphic : colors[colorName] },
        tone && { backgroundColor: tones[tone].fill },
        isGroup && styles.group,
        isRoot && styles.root,
        style,
      ]}
      {...containerProps}
    >
      <AppText
        variant={isRoot && !caption ? 'bodyStrong' : 'caption'}
        weight="semibold"
        color={isRoot ? 'actionText' : 'textPrimary'}
        align="center"
        numberOfLines={lineCount}
        maxFontSizeMultiplier={maximumFontScale}
      >
        {title}
      </AppText>
      {caption && (
        <AppText
          variant="micro"
          weight={caption.tone && 'semibold'}
          color={isRoot ? 'actionText' : 'textSecondary'}
          tone={tone}
          align="center"
          numberOfLines={captionLineCount}
          maxFontSizeMultiplier={maximumFontScale}
        >
          {caption.text}
        </AppText>
      )}
    </Container>
  );
}
