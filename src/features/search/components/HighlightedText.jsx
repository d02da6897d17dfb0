import { AppText } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './HighlightedText.styles';

/** Renders the API's `{text, isMatch}` segments, after an optional `prefix`. */
export function HighlightedText({ segments, prefix, variant, color, style }) {
  const styles = useStyles(createStyles);
  return (
    <AppText variant={variant} color={color} style={style}>
      {prefix}
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText
            key={index}
            variant={variant}
            weight="semibold"
            tone="brand"
            style={styles.match}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
