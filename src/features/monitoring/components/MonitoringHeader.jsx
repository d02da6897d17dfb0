import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, ScreenHeader } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './MonitoringHeader.styles';

/** `markAllProps` are the props of the mark-all-read button; null hides it. */
export function MonitoringHeader({ watchList, markAllProps, children }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const hasWatches = watchList?.items.length > 0;

  return (
    <View style={styles.header}>
      <ScreenHeader
        large
        variant="plain"
        title={t('title')}
        right={
          <>
            {markAllProps && <IconButton icon={CheckCheck} {...markAllProps} />}
            {hasWatches && (
              <IconButton
                icon={List}
                label={t('header.watchList')}
                onPress={() => navigation.navigate('WatchList')}
              />
            )}
            <IconButton
              icon={Plus}
              label={t('header.add')}
              onPress={() => navigation.navigate('AddWatches')}
            />
          </>
        }
      />
      {hasWatches && (
        <AppText variant="caption" color="textSecondary" style={styles.status}>
          {t('header.watched', {
            total: watchList.items.length,
            limit: watchList.limit,
          })}
          {watchList.registryUpdatedAt &&
            t('header.updated', {
              time: formatRelativeDateTime(watchList.registryUpdatedAt),
            })}
        </AppText>
      )}
      {children}
    </View>
  );
}
