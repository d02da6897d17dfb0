import History from 'lucide-react-native/icons/history';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Tag } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { getAlertTone } from '../../alerts';
import { createStyles } from './AlertTags.styles';

const CHANGE_ICONS = { added: Plus, changed: RefreshCw, removed: Minus };

/** The alert's dimension, kind of change and event date. */
export function AlertTags({ alert }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatDate, getLabel } = useFormatters();
  const ChangeIcon = CHANGE_ICONS[alert.changeType];
  const dateText = alert.eventDate
    ? t('alert.eventDate', { date: formatDate(alert.eventDate) })
    : t('alert.noEventDate');

  return (
    <View style={styles.tags}>
      <Tag label={getLabel(alert.dimensionLabel)} tone={getAlertTone(alert)} />
      <View style={styles.change}>
        <ChangeIcon size={12} color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {`${t(`changeTypes.${alert.changeType}`)} · ${dateText}`}
        </AppText>
      </View>
      {alert.isHistorical && (
        <Tag label={t('alert.historical')} icon={History} />
      )}
    </View>
  );
}
