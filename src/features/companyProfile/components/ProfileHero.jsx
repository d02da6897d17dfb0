import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  CompanyStatusTag,
  CompanyTile,
  getRiskTone,
  RiskLevelTag,
  Tag,
  Touchable,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { describeRiskReason } from '../riskReasons';
import { CreditCodeButton } from './CreditCodeButton';
import { ProfileFacts } from './ProfileFacts';
import { createStyles } from './ProfileHero.styles';
import { RiskBadges } from './RiskBadges';

const LONG_NAME_LENGTH = 15;

export function ProfileHero({
  profile,
  dimensions,
  onOpenRisk,
  onOpenDimension,
  onLayout,
}) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { getLabel } = useFormatters();
  const { creditCode, hasStatusWarning, name, risk, status, statusText } =
    profile;
  const headOfficeLevel = profile.headOffice?.riskLevel;
  // The tag already stands for the standard Chinese wording of its status.
  const showsSourceWording =
    Boolean(statusText) &&
    !hasStatusWarning &&
    statusText !== t(`common:companyStatus.${status}`, { lng: 'zh' });

  return (
    <View onLayout={onLayout} style={styles.hero}>
      <View style={styles.identity}>
        <CompanyTile name={name} creditCode={creditCode} size={52} />
        <View style={styles.names}>
          <AppText
            selectable
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
            color="heroText"
          >
            {name}
          </AppText>
          <View style={styles.tags}>
            <CompanyStatusTag
              status={status}
              warning={hasStatusWarning ? statusText : null}
            />
            <CreditCodeButton creditCode={creditCode} />
          </View>
          {showsSourceWording && (
            <AppText
              variant="caption"
              color="heroTextSecondary"
              style={styles.sourceWording}
            >
              {t('profile.registeredStatus', { status: statusText })}
            </AppText>
          )}
        </View>
      </View>
      <ProfileFacts profile={profile} />
      <View style={styles.risk}>
        <Touchable
          accessibilityHint={t('risk.openHint')}
          onPress={onOpenRisk}
          style={styles.level}
        >
          <RiskLevelTag level={risk.level} style={styles.levelTag} />
          <View style={styles.reason}>
            <AppText variant="caption" color="heroText" numberOfLines={3}>
              {describeRiskReason(risk, t, getLabel)}
            </AppText>
            {profile.isBranch && (
              <Tag
                tone={getRiskTone(headOfficeLevel)}
                label={t('headOffice.level', {
                  level: headOfficeLevel
                    ? t(`common:riskLevel.${headOfficeLevel}`)
                    : t('common:notChecked'),
                })}
              />
            )}
          </View>
          <ChevronRight size={16} color={colors.heroTextSecondary} />
        </Touchable>
        <RiskBadges
          profile={profile}
          dimensions={dimensions}
          onPress={onOpenDimension}
        />
      </View>
    </View>
  );
}
