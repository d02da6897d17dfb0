import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { describeRole } from '../roles';
import { PartySummary } from './PartySummary';
import { createStyles } from './PathCard.styles';

/** The arrow points from the link's source to its target. */
function PathLink({ link, upperParty, lowerParty }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const isDownward = link.sourceId === upperParty.id;
  const [source, target] = isDownward
    ? [upperParty, lowerParty]
    : [lowerParty, upperParty];
  const role = describeRole(link, t, formatPercent);
  const Arrowhead = isDownward ? ChevronDown : ChevronUp;

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('connection.link', {
        source: source.name,
        target: target.name,
        role,
      })}
      style={styles.link}
    >
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={isDownward ? styles.lowerEnd : styles.upperEnd}>
          <Arrowhead size={18} color={colors.borderControl} />
        </View>
      </View>
      <View style={styles.labels}>
        <AppText variant="label" tone="info" style={styles.role}>
          {role}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`connection.${isDownward ? 'downward' : 'upward'}.${link.role}`)}
        </AppText>
      </View>
    </View>
  );
}

export function PathCard({ path: { parties, links }, title }) {
  const styles = useStyles(createStyles);
  return (
    <Card testID="connection-path">
      {title && (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {parties.map((party, index) => (
        <Fragment key={party.id}>
          {index > 0 && (
            <PathLink
              link={links[index - 1]}
              upperParty={parties[index - 1]}
              lowerParty={party}
            />
          )}
          <PartySummary party={party} />
        </Fragment>
      ))}
    </Card>
  );
}
