import { useStyles } from '../../theme';
import { SectionTitle } from '../text/SectionTitle';
import { createStyles } from './DetailCard.styles';
import { ListGroup } from './ListGroup';

/** A titled card whose rows apply their own padding. */
export function DetailCard({ title, caption, children }) {
  const styles = useStyles(createStyles);
  return (
    <ListGroup>
      <SectionTitle title={title} caption={caption} style={styles.title} />
      {children}
    </ListGroup>
  );
}
