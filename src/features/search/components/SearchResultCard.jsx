import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  CompanyFacts,
  CompanyStatusTag,
  CompanyTile,
  isElevatedRisk,
  RiskLevelTag,
  Tag,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { MonitoredTag } from '../../monitoring';
import { summarizeRisk } from '../riskSummary';
import { HighlightedText } from './HighlightedText';
import { RiskLine } from './RiskLine';
import { createStyles } from './SearchResultCard.styles';

function MatchReason({ match, spellsName }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const label = t(`matchKinds.${match.kind}`);
  return (
    <View style={styles.reason}>
      <HighlightedText
        variant="caption"
        color="textSecondary"
        prefix={spellsName ? label : t('matchPrefix', { label })}
        segments={spellsName ? [] : match.segments}
      />
    </View>
  );
}

// The card has no accessibilityLabel, so screen readers read all of its text.
export function SearchResultCard({ company, descriptions, onPress }) {
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  const { name, match } = company;
  const spellsName = match.segments.map(({ text }) => text).join('') === name;

  return (
    <Card onPress={() => onPress(company)} style={styles.card}>
      <View style={styles.header}>
        <CompanyTile name={name} creditCode={company.creditCode} />
        <View style={styles.identity}>
          <HighlightedText
            variant="heading"
            segments={spellsName ? match.segments : [{ text: name }]}
          />
          <View style={styles.tags}>
            <CompanyStatusTag
              status={company.status}
              warning={company.hasStatusWarning ? company.statusText : null}
            />
            {company.province && <Tag label={getLabel(company.province)} />}
            {isElevatedRisk(company.riskLevel) && (
              <RiskLevelTag level={company.riskLevel} />
            )}
            <MonitoredTag creditCode={company.creditCode} />
          </View>
        </View>
      </View>
      {match.kind !== 'name' && (
        <MatchReason match={match} spellsName={spellsName} />
      )}
      <CompanyFacts company={company} />
      <RiskLine summary={summarizeRisk(company, descriptions)} />
    </Card>
  );
}
