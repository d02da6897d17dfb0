import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SectionTitle } from '../../../components';
import { useStyles } from '../../../theme';
import { UnreadTile } from './UnreadTile';
import { createStyles } from './UnreadTiles.styles';

const COLLAPSED_COUNT = 4;

/** Shows a tile for each of `watches`, out of `watchCount` watched companies. */
export function UnreadTiles({ watches, watchCount }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);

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
        {watches
          .slice(0, isExpanded ? undefined : COLLAPSED_COUNT)
          .map(watch => (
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
      {watches.length > COLLAPSED_COUNT && (
        <Button
          variant="link"
          aria-expanded={isExpanded}
          label={t(isExpanded ? 'recent.showFewer' : 'recent.showAll', {
            total: watches.length,
          })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
