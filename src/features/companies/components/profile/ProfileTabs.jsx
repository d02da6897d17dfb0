import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { TABS } from '../../dimensions';
import { createStyles } from './ProfileTabs.styles';

export function ProfileTabs({ selectedTab, onSelect }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [centers, setCenters] = useState({});
  const selectedCenter = centers[selectedTab] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  function storeCenter(tab, layout) {
    setCenters(current => ({ ...current, [tab]: layout.x + layout.width / 2 }));
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {TABS.map(tab => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) =>
                storeCenter(tab, nativeEvent.layout)
              }
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <AppText
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {t(`tabs.${tab}`)}
              </AppText>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </ScrollView>
      <LinearGradient
        colors={[`${colors.backgroundCard}00`, colors.backgroundCard]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.overflowFade}
      />
    </View>
  );
}
