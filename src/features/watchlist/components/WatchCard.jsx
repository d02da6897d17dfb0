import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  CompanyStatusTag,
  CompanyTile,
  RiskLevelTag,
  SwipeableCard,
  UnreadBadge,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { createStyles } from './WatchCard.styles';

export function WatchCard({ watch, onOpen, onUnwatch }) {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { company, unread, missingDimensions, staleDimensions } = watch;
  const unreadText = unread > 0 && t('list.unread', { total: unread });
  const coverageTexts = Object.entries({
    missing: missingDimensions,
    stale: staleDimensions,
  })
    .filter(([, dimensions]) => dimensions.length > 0)
    .map(([state, dimensions]) =>
      t(`list.${state}`, {
        dimensions: dimensions
          .map(key => t(`search:risk.dimensions.${key}`))
          .join(t('list.separator')),
      }),
    );
  const notes = company.isBranch
    ? [t('common:company.branchNote'), ...coverageTexts]
    : coverageTexts;
  const levelText = t(`common:riskLevel.${company.riskLevel}`);

  return (
    <SwipeableCard
      accessibilityLabel={[company.name, levelText, unreadText, ...notes]
        .filter(Boolean)
        .join(', ')}
      action={{
        label: t('monitoring:unwatch.action'),
        icon: BellOff,
        onPress: () => onUnwatch(company),
      }}
      onPress={() => onOpen(company)}
      style={styles.card}
    >
      <View style={styles.tile}>
        <CompanyTile
          name={company.name}
          creditCode={company.creditCode}
          size={44}
        />
        <UnreadBadge count={unread} />
      </View>
      <View style={styles.details}>
        <AppText variant="bodyStrong" weight="semibold">
          {company.name}
        </AppText>
        <View style={styles.tags}>
          <RiskLevelTag level={company.riskLevel} />
          {(company.status !== 'active' || company.hasStatusWarning) && (
            <CompanyStatusTag
              status={company.status}
              warning={company.hasStatusWarning ? company.statusText : null}
            />
          )}
          {company.riskLevel !== 'incomplete' && (
            <AppText variant="caption" color="textSecondary">
              {t('list.score', { score: company.riskScore })}
            </AppText>
          )}
        </View>
        {notes.map(text => (
          <AppText key={text} variant="caption" color="textSecondary">
            {text}
          </AppText>
        ))}
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </SwipeableCard>
  );
}
