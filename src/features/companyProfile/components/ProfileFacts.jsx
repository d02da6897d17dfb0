import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import {
  AppText,
  FactsStrip,
  Touchable,
  useCompanyFacts,
} from '../../../components';
import { useHasLargeText, useStyles, useTheme } from '../../../theme';
import { findPerson, useCompanyNavigation } from '../../companies';
import { createStyles } from './ProfileFacts.styles';

/** The hero's facts. The legal representative opens a page if it is a person. */
export function ProfileFacts({ profile }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { openPerson } = useCompanyNavigation(profile);
  const isColumn = useHasLargeText();
  const [representative, ...otherFacts] = useCompanyFacts(profile);
  const { label, value } = representative;
  const person = findPerson(profile.ownership, profile.legalRep);
  if (!person)
    return <FactsStrip facts={[{ label, value }, ...otherFacts]} onHero />;
  return (
    <View style={isColumn ? styles.column : styles.row}>
      <Touchable
        accessibilityLabel={`${label}, ${value}`}
        onPress={() => openPerson(person)}
        style={[styles.person, !isColumn && styles.personCell]}
      >
        <AppText variant="micro" color="heroTextSecondary">
          {label}
        </AppText>
        <View style={styles.row}>
          <AppText
            variant="bodyStrong"
            color="heroTextBrand"
            style={styles.name}
          >
            {value}
          </AppText>
          <ChevronRight size={14} color={colors.heroTextBrand} />
        </View>
      </Touchable>
      <FactsStrip
        facts={otherFacts}
        onHero
        style={!isColumn && styles.otherFacts}
      />
    </View>
  );
}
