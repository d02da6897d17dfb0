import { Children, Fragment } from 'react';

import { useStyles } from '../../theme';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { createStyles } from './ListGroup.styles';

/** A card with a divider between its rows. */
export function ListGroup({ style, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card padded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
