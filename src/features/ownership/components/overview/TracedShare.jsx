import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useStyles } from '../../../../theme';
import { formatPercent } from '../../../../utils';
import { createStyles } from './TracedShare.styles';

export function TracedShare({ tracedRatio, untracedRatio }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const hasUntraced = Number(untracedRatio) > 0;
  return (
    <View style={styles.traced}>
      <View style={styles.tracedLabels}>
        <AppText variant="label">
          {t('control.traced', { ratio: formatPercent(tracedRatio) })}
        </AppText>
        <AppText
          variant="label"
          color="textSecondary"
          tone={hasUntraced ? 'medium' : undefined}
        >
          {t('control.untraced', { ratio: formatPercent(untracedRatio) })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${Number(tracedRatio)}%` }]} />
      </View>
      {hasUntraced && (
        <AppText variant="caption" color="textSecondary">
          {t('control.untracedNote')}
        </AppText>
      )}
    </View>
  );
}
