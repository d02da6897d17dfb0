import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useFormatters } from '../../../../utils';

/** Names each source that checked a dimension, or explains that none has. */
export function CoverageNote({ coverage, count, isTruncated, style }) {
  const { t } = useTranslation('companies');
  const { formatDate } = useFormatters();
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
      {coverage.map(({ source, asOf, isStale }) => (
        <AppText
          key={source}
          variant="caption"
          color="textSecondary"
          tone={isStale ? 'medium' : undefined}
        >
          {t(isStale ? 'coverage.staleSource' : 'coverage.source', {
            source,
            date: formatDate(asOf),
          })}
        </AppText>
      ))}
    </View>
  );
}
