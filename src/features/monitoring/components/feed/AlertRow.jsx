import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  CompanyTile,
  Divider,
  Touchable,
} from '../../../../components';
import { useStyles } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { createStyles } from './AlertRow.styles';
import { AlertTags } from './AlertTags';
import { ValueChanges } from './ValueChanges';

// The row has no accessibilityLabel, so screen readers read all of its text.
export function AlertRow({ alert, isFirst, isLast, onPress }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const { formatTime, getLabel } = useFormatters();

  // The summary of a change would repeat the values of ValueChanges.
  function getTitle() {
    if (alert.changes.length === 0) return getLabel(alert.summary);
    return t(alert.subject ? 'alert.recordChanged' : 'alert.changed', {
      dimension: getLabel(alert.dimensionLabel),
      subject: alert.subject,
    });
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
            <View style={styles.time}>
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
          </View>
          <AppText variant={alert.read ? 'body' : 'bodyStrong'}>
            {getTitle()}
          </AppText>
          {alert.changes.length > 0 && <ValueChanges changes={alert.changes} />}
          <AlertTags alert={alert} />
        </View>
      </Touchable>
    </View>
  );
}
