import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useStyles } from '../../../../theme';
import { formatDate } from '../../../../utils';
import { createStyles } from './DayHeading.styles';

export function DayHeading({ occurredAt, unreadCount }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);

  function formatDay() {
    if (isToday(occurredAt)) return t('feed.today');
    if (isYesterday(occurredAt)) return t('feed.yesterday');
    return formatDate(occurredAt);
  }

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" weight="semibold">
        {formatDay()}
      </AppText>
      {unreadCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('feed.unread', { total: unreadCount })}
        </AppText>
      )}
    </View>
  );
}
