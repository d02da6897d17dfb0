import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Touchable, UnreadBadge } from '../components';
import { useStyles, useTheme } from '../theme';
import { createStyles } from './TabBar.styles';

// Five labels share the width, so they scale less than the system setting.
const MAX_LABEL_SCALE = 1.3;

function TabBarItem({ title, icon: Icon, badgeCount, isSelected, onPress }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = isSelected ? 'textBrand' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={
        badgeCount > 0
          ? t('withUnread', { name: title, total: badgeCount })
          : title
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          size={21}
          color={colors[color]}
          strokeWidth={isSelected ? 2.2 : 1.8}
        />
      </View>
      <AppText
        variant="tag"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </AppText>
      <UnreadBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();

  function selectTab(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.tabBarIcon}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}
