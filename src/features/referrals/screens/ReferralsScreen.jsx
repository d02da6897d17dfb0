import { FlashList } from '@shopify/flash-list';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  EmptyState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../components';
import { useCachedPages } from '../../../hooks/useCachedPages';
import { useStyles } from '../../../theme';
import { useRefresh } from '../../companies';
import { QueryFallback } from '../../reports/components/QueryFallback';
import { referralsApi } from '../api/referralsApi';
import { ReferralCard } from '../components/ReferralCard';
import { createStyles } from './ReferralsScreen.styles';

// The event stream announces status changes.
const NO_POLLING = { isInProgress: () => false };

export function ReferralsScreen({ navigation }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const list = useCachedPages(
    referralsApi.endpoints.listReferralPages,
    NO_POLLING,
  );
  const refreshProps = useRefresh(list.refetch);
  const header = (
    <ScreenHeader title={t('list.title')} onBack={navigation.goBack} />
  );

  if (list.isLoading || list.error)
    return <QueryFallback header={header} query={list} />;

  const renderReferral = ({ item }) => (
    <ReferralCard
      referral={item}
      onPress={() =>
        navigation.navigate('ReferralDetail', { referralId: item.id })
      }
    />
  );
  const footer = (
    <BottomActionBar>
      <Button
        label={t('form.title')}
        icon={Plus}
        onPress={() => navigation.navigate('ReferralForm')}
      />
    </BottomActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      {list.cachedAt !== null && (
        <OfflineBanner asOf={list.cachedAt} style={styles.banner} />
      )}
      {list.items.length === 0 ? (
        <EmptyState
          icon={Handshake}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      ) : (
        <FlashList
          {...refreshProps}
          data={list.items}
          keyExtractor={({ id }) => id}
          renderItem={renderReferral}
          ListFooterComponent={
            list.isFetchingNextPage ? <SkeletonList count={1} /> : null
          }
          onEndReached={list.loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}
