import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { isSuccessful } from '../utils/statuses';
import { createStyles } from './RewardBanner.styles';

/** Returns null unless the referral has succeeded. */
export function useRewardText(referral) {
  const { t } = useTranslation('referrals');
  const { formatExactMoney } = useFormatters();
  if (!isSuccessful(referral)) return null;
  return referral.reward === null
    ? t('reward.pending')
    : formatExactMoney(referral.reward);
}

export function RewardBanner({ referral, testID }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const rewardText = useRewardText(referral);
  if (rewardText === null) return null;
  return (
    <View accessible testID={testID} style={styles.banner}>
      <Gift size={18} color={tones.brand.text} />
      <AppText variant="label" tone="brand" style={styles.title}>
        {t('reward.title')}
      </AppText>
      <AppText variant="heading" tone="brand">
        {rewardText}
      </AppText>
    </View>
  );
}
