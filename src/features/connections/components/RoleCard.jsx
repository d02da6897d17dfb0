import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Tag } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { SourceLine } from '../../companies';
import { describeRole } from '../roles';
import { PartySummary } from './PartySummary';
import { createStyles } from './RoleCard.styles';

/** A person's `roles` in one `company`, with their sources. */
export function RoleCard({ company, roles }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);
  const { formatPercent } = useFormatters();
  const labels = new Set(
    roles.map(role => describeRole(role, t, formatPercent)),
  );
  const sources = new Map(
    roles.map(({ source, asOf }) => [`${source}/${asOf}`, { source, asOf }]),
  );

  return (
    <Card style={styles.card}>
      <PartySummary party={company} />
      <Divider />
      <View style={styles.roles}>
        {[...labels].map(label => (
          <Tag key={label} tone="info" label={label} />
        ))}
      </View>
      {[...sources].map(([key, source]) => (
        <SourceLine key={key} {...source} />
      ))}
    </Card>
  );
}
