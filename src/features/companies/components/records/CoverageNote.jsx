import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { SourceLine } from './SourceLine';

/** Names each source that checked a dimension, or explains that none has. */
export function CoverageNote({ coverage, count, isTruncated, style }) {
  const { t } = useTranslation('companies');
  return (
    <View style={style}>
      {isTruncated && (
        <AppText variant="caption" tone="medium">
          {t('coverage.truncatedExplanation')}
        </AppText>
      )}
      {coverage.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t(
            count === 0
              ? 'coverage.uncheckedExplanation'
              : 'coverage.partialExplanation',
          )}
        </AppText>
      )}
      {coverage.map(entry => (
        <SourceLine key={entry.source} {...entry} />
      ))}
    </View>
  );
}
