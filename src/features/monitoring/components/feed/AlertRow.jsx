import History from 'lucide-react-native/icons/history';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  CompanyTile,
  Divider,
  Tag,
  Touchable,
} from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { getAlertTone } from '../../alerts';
import { createStyles } from './AlertRow.styles';
import { ValueChanges } from './ValueChanges';

const CHANGE_ICONS = { added: Plus, changed: RefreshCw, removed: Minus };

// The row has no accessibilityLabel, so screen readers read all of its text.
export function AlertRow({ alert, isFirst, isLast, onPress }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatDate, formatTime, getLabel } = useFormatters();
  const ChangeIcon = CHANGE_ICONS[alert.changeType];

  // The summary of a change would repeat the values of ValueChanges.
  function getTitle() {
    if (alert.changes.length === 0) return getLabel(alert.summary);
    return (
      alert.subject ??
      t('alert.changed', { dimension: getLabel(alert.dimensionLabel) })
    );
  }

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      <Touchable
        testID="alert"
        accessibilityHint={t('alert.openHint')}
        onPress={() => onPress(alert)}
        style={styles.row}
      >
        <CompanyTile
          name={alert.companyName}
          creditCode={alert.companyCode}
          size={36}
        />
        <View style={styles.body}>
          <View style={styles.heading}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.company}
            >
              {alert.companyName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatTime(alert.occurredAt)}
            </AppText>
            {!alert.read && (
              <View
                role="img"
                aria-label={t('alert.unread')}
                style={styles.unreadDot}
              />
            )}
          </View>
          <AppText variant={alert.read ? 'body' : 'bodyStrong'}>
            {getTitle()}
          </AppText>
          {alert.changes.length > 0 && <ValueChanges changes={alert.changes} />}
          <View style={styles.tags}>
            <Tag
              label={getLabel(alert.dimensionLabel)}
              tone={getAlertTone(alert)}
            />
            <View style={styles.changeType}>
              <ChangeIcon size={12} color={colors.textSecondary} />
              <AppText variant="caption" color="textSecondary">
                {t(`changeTypes.${alert.changeType}`)}
              </AppText>
            </View>
            <AppText variant="caption" color="textSecondary">
              {alert.eventDate
                ? t('alert.eventDate', { date: formatDate(alert.eventDate) })
                : t('alert.noEventDate')}
            </AppText>
            {alert.isHistorical && (
              <Tag label={t('alert.historical')} icon={History} />
            )}
          </View>
        </View>
      </Touchable>
    </View>
  );
}
