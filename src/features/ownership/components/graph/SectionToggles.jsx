import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText, Chip } from '../../../../components';
import { useStyles } from '../../../../theme';
import { SECTIONS } from '../../graphModel';
import { createStyles } from './SectionToggles.styles';

/** Expands or collapses the holders, investees and officers of a company `party`. */
export function SectionToggles({ party, getSectionControl }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const controls = SECTIONS.map(section => ({
    section,
    ...getSectionControl(party, section),
  }));
  return (
    <>
      <View style={styles.toggles}>
        {controls.map(
          ({ isDisabled, isExpanded, isLoading, section, toggle }) => (
            <Chip
              key={section}
              selected={isExpanded}
              icon={isLoading ? ActivityIndicator : undefined}
              label={t(`graph.toggles.${section}`)}
              accessibilityHint={party.name}
              aria-expanded={isExpanded}
              aria-busy={isLoading}
              disabled={isDisabled || isLoading}
              onPress={toggle}
              style={[styles.toggle, isDisabled && styles.disabled]}
            />
          ),
        )}
      </View>
      {controls
        .filter(({ isEmpty }) => isEmpty)
        .map(({ section }) => (
          <AppText
            key={section}
            aria-live="polite"
            variant="caption"
            color="textSecondary"
          >
            {t(`graph.empty.${section}`)}
          </AppText>
        ))}
    </>
  );
}
