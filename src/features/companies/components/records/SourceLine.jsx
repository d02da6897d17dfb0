import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useStyles } from '../../../../theme';
import { formatDate } from '../../../../utils';
import { createStyles } from './SourceLine.styles';

/** A source and its date. They wrap as units, so a date never breaks at a hyphen. */
export function SourceLine({ source, asOf, isStale = false }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const parts = [
    t('coverage.source', { source }),
    t(isStale ? 'coverage.staleDate' : 'coverage.date', {
      date: formatDate(asOf),
    }),
  ];
  return (
    <View accessible style={styles.line}>
      {parts.map(part => (
        <AppText
          key={part}
          variant="caption"
          color="textSecondary"
          tone={isStale ? 'medium' : undefined}
          style={styles.part}
        >
          {part}
        </AppText>
      ))}
    </View>
  );
}
