import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useStyles } from '../../../theme';
import { classifyQuery } from '../../search';
import { CandidateRow } from './CandidateRow';
import { createStyles } from './EntryCard.styles';
import { SimilarCompanies } from './SimilarCompanies';

/** One pasted entry with its candidates. The pasted text shows where it differs. */
export function EntryCard({ entry, watchedCodes, batch }) {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const { name, code, outcome, isCodeRounded, candidates } = entry;
  const isExact =
    outcome === 'matched' &&
    !isCodeRounded &&
    candidates[0].matchedBy !== 'former_name';

  return (
    <Card padded={false} style={styles.card}>
      {!isExact && (
        <View style={styles.pastedText}>
          <AppText variant="label" selectable>
            {t('review.pasted', {
              text: [name, code].filter(Boolean).join('  '),
            })}
          </AppText>
          {isCodeRounded && (
            <AppText variant="caption" tone="medium">
              {t('review.roundedCode')}
            </AppText>
          )}
        </View>
      )}
      {candidates.map(({ company, matchedBy, isWatched }) => (
        <CandidateRow
          key={company.creditCode}
          company={company}
          entryKey={entry.key}
          reason={t(`matchedBy.${matchedBy}`)}
          isWatched={isWatched}
          batch={batch}
        />
      ))}
      {outcome === 'not_found' && classifyQuery(name ?? '') === 'valid' && (
        <SimilarCompanies
          name={name}
          entryKey={entry.key}
          watchedCodes={watchedCodes}
          batch={batch}
        />
      )}
    </Card>
  );
}
