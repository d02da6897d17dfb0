import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Tag } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { formatPercent } from '../../../../utils';
import { removeLegalForm } from '../../parties';
import { createStyles } from './EquityLegend.styles';

export function EquityLegend({ slices, hasSwatches }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {slices.map(
        (
          { colorName, count, isLargest, key, kind, name, shareRatio },
          index,
        ) => (
          <View
            accessible
            key={key}
            style={[styles.row, index > 0 && styles.divided]}
          >
            {hasSwatches && (
              <View
                style={[
                  styles.swatch,
                  colorName
                    ? { backgroundColor: colors[colorName] }
                    : styles.remainderSwatch,
                ]}
              />
            )}
            <View style={styles.nameAndTag}>
              <AppText
                variant="bodySmall"
                color={name ? 'textPrimary' : 'textSecondary'}
                numberOfLines={2}
                style={styles.name}
              >
                {name
                  ? removeLegalForm(name)
                  : t(`equity.slices.${kind}`, { count })}
              </AppText>
              {isLargest && <Tag label={t('equity.largest')} tone="brand" />}
            </View>
            <AppText variant="label" weight="semibold">
              {shareRatio === null
                ? t('unknownStake')
                : formatPercent(shareRatio)}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}
