import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import { createStyles } from './TabStrip.styles';

/** Scrolls the selected tab into view. `tabs` are `{value, label, accessibilityLabel?}`. */
export function TabStrip({ tabs, selectedTab, onSelect }) {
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
        {tabs.map(({ value: tab, label, accessibilityLabel }) => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              accessibilityLabel={accessibilityLabel}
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
                {label}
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
