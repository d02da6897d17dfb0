import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ExpandButton, SectionTitle } from '../../../components';
import { useStyles } from '../../../theme';
import { useCollapsedList } from '../hooks/useCollapsedList';
import { UnreadTile } from './UnreadTile';
import { createStyles } from './UnreadTiles.styles';

/** Shows a tile for each of `watches`, out of `watchCount` watched companies. */
export function UnreadTiles({ watches, watchCount }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { visibleItems, toggleProps } = useCollapsedList(watches);

  return (
    <View>
      <SectionTitle
        title={t('unread.title')}
        action={
          <Button
            variant="link"
            label={t('unread.allWatched', { total: watchCount })}
            onPress={() => navigation.navigate('WatchList')}
            style={styles.link}
          />
        }
      />
      <View style={styles.grid}>
        {visibleItems.map(watch => (
          <UnreadTile
            key={watch.companyCode}
            watch={watch}
            onPress={() =>
              navigation.navigate('Monitoring', {
                companyCode: watch.companyCode,
              })
            }
          />
        ))}
      </View>
      {toggleProps && <ExpandButton {...toggleProps} />}
    </View>
  );
}
