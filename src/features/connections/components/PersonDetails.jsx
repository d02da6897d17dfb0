import { FlashList } from '@shopify/flash-list';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, FactsStrip, Notice, SectionTitle } from '../../../components';
import { spacing, useStyles } from '../../../theme';
import { groupRolesByCompany } from '../roles';
import { Namesakes } from './Namesakes';
import { createStyles } from './PersonDetails.styles';
import { RoleCard } from './RoleCard';

const COUNTED_ROLES = ['shareholder', 'representative', 'officer'];

function RoleCounts({ groups, isMinimum }) {
  const { t } = useTranslation('connections');
  const facts = COUNTED_ROLES.map(countedRole => {
    const { length } = groups.filter(({ roles }) =>
      roles.some(({ role }) => role === countedRole),
    );
    return {
      label: t(`person.counts.${countedRole}`),
      value: t(isMinimum ? 'person.minimumCount' : 'person.companyCount', {
        count: length,
      }),
    };
  });
  return (
    <Card>
      <SectionTitle title={t('person.countsTitle')} />
      <FactsStrip facts={facts} />
    </Card>
  );
}

/** A person's roles, one card a company, below an optional `banner`. */
export function PersonDetails({ person, banner }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isIdentified, hasMoreRoles } = person;
  const groups = groupRolesByCompany(person.roles);

  const header = (
    <View style={styles.section}>
      {banner}
      {isIdentified ? (
        <>
          <RoleCounts groups={groups} isMinimum={hasMoreRoles} />
          <Notice icon={BadgeCheck} message={t('person.identified')} />
        </>
      ) : (
        <Notice message={t('person.unidentified')} />
      )}
      <SectionTitle title={t('person.roles')} />
    </View>
  );
  const footer = (
    <View style={styles.section}>
      {hasMoreRoles && <Notice tone="medium" message={t('person.moreRoles')} />}
      {person.namesakes.length > 0 && <Namesakes person={person} />}
    </View>
  );

  return (
    <FlashList
      data={groups}
      keyExtractor={({ company }) => company.id}
      renderItem={({ item }) => <RoleCard {...item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{
        padding: spacing.lg,
        paddingBottom: spacing.sm + insets.bottom,
      }}
    />
  );
}
