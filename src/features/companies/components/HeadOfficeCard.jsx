import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow, RiskLevelTag } from '../../../components';
import { useStyles } from '../../../theme';
import { useCompanyNavigation } from '../hooks/useCompanyNavigation';
import { createStyles } from './HeadOfficeCard.styles';

/** Points from a branch's `profile` to its head office and that company's level. */
export function HeadOfficeCard({ profile }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { openCompany } = useCompanyNavigation(profile);
  const { name, creditCode, riskLevel } = profile.headOffice ?? {};
  const rowProps = creditCode
    ? {
        accessibilityLabel: `${name}, ${t(`common:riskLevel.${riskLevel ?? 'incomplete'}`)}`,
        trailing: <RiskLevelTag level={riskLevel} style={styles.level} />,
        onPress: () => openCompany(creditCode),
      }
    : { subtitle: t('headOffice.notInRegistry') };
  return (
    <Card padded={false}>
      <AppText variant="caption" color="textSecondary" style={styles.title}>
        {t('headOffice.title')}
      </AppText>
      <ListRow
        icon={Building2}
        tone="brand"
        title={name ?? t('headOffice.unknown')}
        {...rowProps}
      />
    </Card>
  );
}
