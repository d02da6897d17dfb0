import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ListGroup } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './ProjectDetails.styles';

export function ProjectDetails({ referral }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const { formatExactMoney } = useFormatters();
  const rows = [
    ['fundingNeed', formatExactMoney(referral.amountCny)],
    ['industry', referral.industry],
    ['stage', t(`stages.${referral.stage}`)],
    ['companyCode', referral.companyCode],
    ['contactPhone', referral.contactPhone],
    ['description', referral.description, styles.stackedRow],
  ].filter(([, value]) => value);
  return (
    <ListGroup>
      {rows.map(([name, value, style = styles.inlineRow]) => (
        <View key={name} accessible style={[styles.row, style]}>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`fields.${name}`)}
          </AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}
