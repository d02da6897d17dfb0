import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Divider, Tag } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { describeRole } from '../roles';
import { PartySummary } from './PartySummary';
import { createStyles } from './RoleCard.styles';

/** A person's `roles` in one `company`, with their sources. */
export function RoleCard({ company, roles }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);
  const { formatDate, formatPercent } = useFormatters();
  const labels = new Set(
    roles.map(role => describeRole(role, t, formatPercent)),
  );
  const sources = new Set(
    roles.map(({ source, asOf }) =>
      t('companies:coverage.source', { source, date: formatDate(asOf) }),
    ),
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
      <AppText variant="caption" color="textSecondary">
        {[...sources].join('\n')}
      </AppText>
    </Card>
  );
}
