import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SwitchIndicator, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { getTabIcon } from '../../companies';
import { DimensionSwitches } from './DimensionSwitches';
import { createStyles } from './NotificationGroup.styles';

/** The group's switch is on while any of its dimensions is, and sets them all. */
export function NotificationGroup({ tab, dimensions, ...switchProps }) {
  const { notifyPrefs, disabled, onChange } = switchProps;
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`companies:tabs.${tab}`);
  const keys = dimensions.map(({ key }) => key);
  const enabledCount = keys.filter(key => notifyPrefs[key]).length;
  const isOn = enabledCount > 0;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  const header = (
    <View style={styles.header}>
      <ListRow
        icon={getTabIcon(tab)}
        tone={isOn ? 'brand' : 'neutral'}
        title={title}
        subtitle={t('notifications.enabledCount', {
          enabledCount,
          totalCount: keys.length,
        })}
        aria-expanded={isExpanded}
        showChevron={false}
        trailing={<Chevron size={18} color={colors.textSecondary} />}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.disclosure}
      />
      <View style={styles.separator} />
      <Touchable
        role="switch"
        aria-checked={isOn}
        accessibilityLabel={t('notifications.groupSwitch', { group: title })}
        disabled={disabled}
        onPress={() => onChange(keys, !isOn)}
        style={[styles.switch, disabled && styles.disabled]}
      >
        <SwitchIndicator isOn={isOn} />
      </Touchable>
    </View>
  );

  return (
    <DimensionSwitches
      header={header}
      dimensions={isExpanded ? dimensions : []}
      {...switchProps}
    />
  );
}
