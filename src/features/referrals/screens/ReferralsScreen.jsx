import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  EmptyState,
  PagedList,
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useCachedPages } from '../../../hooks/useCachedPages';
import { referralsApi } from '../api/referralsApi';
import { ReferralCard } from '../components/ReferralCard';

export function ReferralsScreen({ navigation }) {
  const { t } = useTranslation('referrals');
  const list = useCachedPages(referralsApi.endpoints.listReferralPages);

  const header = (
    <ScreenHeader title={t('list.title')} onBack={navigation.goBack} />
  );
  if (list.isLoading || list.error) {
    return <QueryFallbackScreen header={header} query={list} />;
  }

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
      <PagedList
        list={list}
        renderItem={renderReferral}
        emptyState={
          <EmptyState
            icon={Handshake}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
