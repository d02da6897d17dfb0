import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CompanyTile, Tag } from '../../../components';
import { useStyles } from '../../../theme';
import { STATUS_TONES } from '../utils/statuses';
import { createStyles } from './ReferralHeading.styles';

export function ReferralHeading({ referral, numberOfLines }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <CompanyTile
        name={referral.companyName}
        creditCode={referral.companyCode}
      />
      <View style={styles.texts}>
        <AppText variant="subheading" numberOfLines={numberOfLines}>
          {referral.projectName}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={numberOfLines}
        >
          {referral.companyName}
        </AppText>
        <Tag
          label={t(`statuses.${referral.status}`)}
          tone={STATUS_TONES[referral.status]}
          style={styles.status}
        />
      </View>
    </View>
  );
}
