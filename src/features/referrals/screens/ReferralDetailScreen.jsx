import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  BottomActionBar,
  Button,
  Card,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStyles } from '../../../theme';
import { ProjectDetails } from '../components/ProjectDetails';
import { ReferralFallback } from '../components/ReferralFallback';
import { ReferralHeading } from '../components/ReferralHeading';
import { RewardBanner } from '../components/RewardBanner';
import { StatusTimeline } from '../components/StatusTimeline';
import { useReferral } from '../hooks/useReferral';
import { isEditable } from '../utils/statuses';
import { createStyles } from './ReferralDetailScreen.styles';

export function ReferralDetailScreen({ navigation, route }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { referralId } = route.params;
  const query = useReferral(referralId);
  const { data: referral, cachedAt } = query;
  const refreshProps = useRefresh(query.refetch);
  const header = (
    <ScreenHeader title={t('detail.title')} onBack={navigation.goBack} />
  );

  if (!referral) return <ReferralFallback header={header} query={query} />;

  const footer = isEditable(referral) && (
    <BottomActionBar note={isOnline ? undefined : t('detail.offline')}>
      <Button
        variant="secondary"
        label={t('detail.edit')}
        icon={Pencil}
        disabled={!isOnline}
        onPress={() => navigation.navigate('ReferralForm', { referralId })}
      />
    </BottomActionBar>
  );

  return (
    <Screen
      scroll
      header={header}
      footer={footer}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {cachedAt !== null && <OfflineBanner asOf={cachedAt} />}
      <Card style={styles.summary}>
        <ReferralHeading referral={referral} />
        <RewardBanner referral={referral} testID="referral-reward" />
      </Card>
      <SectionTitle title={t('detail.progress')} />
      <StatusTimeline referral={referral} />
      <SectionTitle title={t('detail.project')} />
      <ProjectDetails referral={referral} />
    </Screen>
  );
}
