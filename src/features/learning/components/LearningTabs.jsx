import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { TABS } from '../tracks';
import { createStyles } from './LearningTabs.styles';

export function LearningTabs({ value, onChange }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {TABS.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            accessibilityLabel={t(`tracks.${tab}`)}
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            style={styles.target}
          >
            <View style={[styles.label, tab === value && styles.selected]}>
              <AppText
                weight={tab === value ? 'semibold' : 'medium'}
                color={tab === value ? 'textPrimary' : 'textSecondary'}
              >
                {t(`tabs.${tab}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
