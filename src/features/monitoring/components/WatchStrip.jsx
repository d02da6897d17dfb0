import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  AppText,
  CompanyTile,
  Touchable,
  UnreadBadge,
} from '../../../components';
import { useStyles } from '../../../theme';
import { getTradeName } from '../../../utils';
import { sortWatchesByUnread } from '../alerts';
import { createStyles } from './WatchStrip.styles';

/** Pressing the selected company again calls `onSelect(undefined)`. */
export function WatchStrip({ watches, selectedCode, onSelect }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);

  function renderWatch({ item: { companyCode, company, unread } }) {
    const isSelected = companyCode === selectedCode;
    return (
      <Touchable
        accessibilityLabel={t('withUnread', {
          name: company.name,
          total: unread,
        })}
        aria-selected={isSelected}
        onPress={() => onSelect(isSelected ? undefined : companyCode)}
        style={styles.item}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <CompanyTile name={company.name} creditCode={companyCode} size={42} />
          <UnreadBadge count={unread} style={styles.badge} />
        </View>
        <AppText
          variant="micro"
          weight={isSelected ? 'bold' : undefined}
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
        >
          {getTradeName(company.name)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      data={sortWatchesByUnread(watches)}
      keyExtractor={watch => watch.companyCode}
      renderItem={renderWatch}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    />
  );
}
