import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  CompanyTile,
  Divider,
  isElevatedRisk,
  RiskLevelTag,
} from '../../../components';
import { useHasLargeText, useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { getDimensionIcon } from '../../companies';
import { getAlertTone } from '../../monitoring';
import { createStyles } from './UnreadTile.styles';

/** A mild colour would misrepresent earlier unread alerts, which may be severe. */
function getTileTone({ latestUnreadAlert, unread }) {
  const tone = getAlertTone(latestUnreadAlert);
  return unread === 1 || isElevatedRisk(tone) ? tone : 'neutral';
}

export function UnreadTile({ watch, onPress }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const { tones } = useTheme();
  const { formatRelativeDateTime, getLabel } = useFormatters();
  const { company, companyCode, latestUnreadAlert: alert, unread } = watch;
  const tone = getTileTone(watch);
  const icon = getDimensionIcon({
    key: alert.dimension,
    tab: alert.target.tab,
  });

  return (
    <Card
      padded={false}
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.fullWidth]}
    >
      <View style={styles.identity}>
        <CompanyTile name={company.name} creditCode={companyCode} size={36} />
        <AppText
          variant="label"
          weight="semibold"
          numberOfLines={3}
          style={styles.text}
        >
          {company.name}
        </AppText>
      </View>
      {isElevatedRisk(company.riskLevel) && (
        <RiskLevelTag level={company.riskLevel} style={styles.riskLevel} />
      )}
      <View style={styles.change}>
        {createElement(icon, { size: 14, color: tones[tone].text })}
        <AppText
          variant="caption"
          weight="medium"
          tone={tone}
          style={styles.text}
        >
          {t(unread > 1 ? 'unread.latestChange' : 'unread.change', {
            dimension: getLabel(alert.dimensionLabel),
            changeType: t(`monitoring:changeTypes.${alert.changeType}`),
            otherCount: unread - 1,
          })}
        </AppText>
      </View>
      <Divider />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {formatRelativeDateTime(alert.occurredAt)}
        </AppText>
        <View style={styles.badge}>
          <AppText variant="tag" color="badgeText">
            {t('unread.count', { total: unread })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
