import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  OfflineBanner,
  SectionTitle,
  Tag,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { RecordPreview } from '../../companies';
import {
  hasSection,
  resolveCitations,
  SEVERITY_TONES,
} from '../utils/evidence';
import { createStyles } from './EvidenceRecords.styles';

/** Shows `evidence`, a finding or a change, with the records that it cites. */
export function EvidenceRecords({
  snapshot,
  evidence,
  cachedAt,
  onOpenSection,
}) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { formatCount, getLabel } = useFormatters();
  const { severity, citations, recordCount, group } = evidence;
  const records = resolveCitations(snapshot, citations);
  const dimensions = [...new Set(records.map(({ dimension }) => dimension))];
  const questions = snapshot.questions.filter(
    ({ findingKey }) => findingKey === evidence.key,
  );
  return (
    <>
      {cachedAt !== null && <OfflineBanner asOf={cachedAt} />}
      <Card style={styles.card}>
        {severity && (
          <View style={styles.tagRow}>
            <Tag
              tone={SEVERITY_TONES[severity]}
              label={t(`severity.${severity}`)}
            />
          </View>
        )}
        <AppText variant="heading" role="heading">
          {getLabel(evidence.title)}
        </AppText>
        <AppText selectable>{getLabel(evidence.text)}</AppText>
      </Card>
      {questions.map(({ text }) => (
        <Card key={text.en} style={styles.card}>
          <AppText variant="label" tone="brand">
            {t('evidence.question')}
          </AppText>
          <AppText selectable>{getLabel(text)}</AppText>
        </Card>
      ))}
      {dimensions.map(dimension => (
        <View key={dimension.key} style={styles.records}>
          <SectionTitle title={getLabel(dimension.label)} />
          {records
            .filter(item => item.dimension === dimension)
            .map(({ record }) => (
              <RecordPreview
                key={record.itemId}
                variant="card"
                company={snapshot.company}
                dimension={dimension}
                record={record}
              />
            ))}
        </View>
      ))}
      {(records.length === 0 || recordCount > records.length) && (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t(records.length === 0 ? 'evidence.none' : 'evidence.truncated', {
            listed: records.length,
            total: formatCount(recordCount),
          })}
        </AppText>
      )}
      {hasSection(snapshot, group) && (
        <Button
          variant="secondary"
          label={t('evidence.openSection', {
            label: getLabel(evidence.dimensionLabel),
          })}
          onPress={() => onOpenSection(group, evidence.dimension)}
        />
      )}
    </>
  );
}
