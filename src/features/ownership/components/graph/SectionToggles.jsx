import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../../components';
import { useStyles } from '../../../../theme';
import { SECTIONS } from '../../graphModel';
import { createStyles } from './SectionToggles.styles';

const SECTION_ICONS = {
  holders: ArrowUp,
  investees: ArrowDown,
  officers: Users,
};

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
            <Button
              key={section}
              compact
              variant={isExpanded ? 'primary' : 'secondary'}
              icon={isExpanded ? Minus : SECTION_ICONS[section]}
              label={t(`graph.toggles.${section}`)}
              accessibilityHint={party.name}
              aria-expanded={isExpanded}
              disabled={isDisabled}
              loading={isLoading}
              onPress={toggle}
              style={styles.toggle}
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
