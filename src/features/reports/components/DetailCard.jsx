import { Card, SectionTitle } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './DetailCard.styles';

/** A titled card whose rows apply their own horizontal padding. */
export function DetailCard({ title, caption, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card padded={false} style={styles.card}>
      <SectionTitle title={title} caption={caption} style={styles.title} />
      {children}
    </Card>
  );
}
