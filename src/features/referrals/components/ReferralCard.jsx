import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { isOpen } from '../utils/statuses';
import { ProgressTrack } from './ProgressTrack';
import { createStyles } from './ReferralCard.styles';
import { ReferralHeading } from './ReferralHeading';
import { RewardBanner, useRewardText } from './RewardBanner';

export function ReferralCard({ referral, onPress }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const { formatMoney, formatRelativeDateTime } = useFormatters();
  const rewardText = useRewardText(referral);
  const amountText = formatMoney(referral.amountCny);
  const label = [
    referral.projectName,
    referral.companyName,
    t(`statuses.${referral.status}`),
    `${t('fields.fundingNeed')} ${amountText}`,
    rewardText && `${t('reward.title')} ${rewardText}`,
  ];
  return (
    <Card
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <ReferralHeading referral={referral} numberOfLines={2} />
      {isOpen(referral) && <ProgressTrack status={referral.status} />}
      <RewardBanner referral={referral} />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary">
          {t('fields.fundingNeed')}
        </AppText>
        <AppText variant="bodyStrong" style={styles.amount}>
          {amountText}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeDateTime(referral.updatedAt)}
        </AppText>
      </View>
    </Card>
  );
}
