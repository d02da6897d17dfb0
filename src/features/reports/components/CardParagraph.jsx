import { AppText } from '../../../components';
import { useStyles } from '../../../theme';
import { attachMinusSigns } from '../../../utils/text';
import { createStyles } from './CardParagraph.styles';

/** A paragraph of the report's text, as a row of a DetailCard. */
export function CardParagraph({ text }) {
  const styles = useStyles(createStyles);
  return (
    <AppText selectable style={styles.paragraph}>
      {attachMinusSigns(text)}
    </AppText>
  );
}
