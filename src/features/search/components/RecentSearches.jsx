import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components';
import { useStyles } from '../../../theme';
import { getMatchIcon } from '../matchKinds';
import { ClearableSectionTitle } from './ClearableSectionTitle';
import { createStyles } from './RecentSearches.styles';

export function RecentSearches({ searches, onSelect, onClear }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  return (
    <View>
      <ClearableSectionTitle
        title={t('recent.title')}
        clearLabel={t('recent.clear')}
        onClear={onClear}
      />
      <View style={styles.chips}>
        {searches.map(({ id, matchKind }) => (
          <Chip
            key={id}
            label={id}
            icon={getMatchIcon(matchKind)}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </View>
  );
}
