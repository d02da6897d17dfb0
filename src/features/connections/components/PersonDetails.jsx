import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  FactsStrip,
  ListGroup,
  ListRow,
  Notice,
  SectionTitle,
} from '../../../components';
import { groupRolesByCompany } from '../roles';
import { RoleCard } from './RoleCard';

const COUNTED_ROLES = ['shareholder', 'representative', 'officer'];

function Namesakes({ person: { party, namesakes, hasMoreNamesakes } }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title={t('person.namesakes.title', { name: party.name })}
        caption={`${namesakes.length}${hasMoreNamesakes ? '+' : ''}`}
      />
      <AppText variant="bodySmall" color="textSecondary">
        {t('person.namesakes.message')}
      </AppText>
      <ListGroup>
        {namesakes.map(({ person, company, roles }) => (
          <ListRow
            key={company.id}
            icon={UserRoundSearch}
            title={company.name}
            subtitle={[
              person.name,
              ...roles.map(role => t(`roles.${role}`)),
            ].join(' · ')}
            onPress={() => navigation.push('Person', person)}
          />
        ))}
      </ListGroup>
      {hasMoreNamesakes && <Notice message={t('person.namesakes.more')} />}
    </>
  );
}

export function PersonDetails({ person }) {
  const { t } = useTranslation('connections');
  const { isIdentified, hasMoreRoles } = person;
  const groups = groupRolesByCompany(person.roles);
  const facts = COUNTED_ROLES.map(countedRole => {
    const { length } = groups.filter(({ roles }) =>
      roles.some(({ role }) => role === countedRole),
    );
    return {
      label: t(`person.counts.${countedRole}`),
      value: t(hasMoreRoles ? 'person.minimumCount' : 'person.companyCount', {
        count: length,
      }),
    };
  });

  return (
    <>
      {isIdentified ? (
        <>
          <Notice icon={BadgeCheck} message={t('person.identified')} />
          <Card>
            <FactsStrip facts={facts} />
          </Card>
        </>
      ) : (
        <Notice message={t('person.unidentified')} />
      )}
      <SectionTitle title={t('person.roles')} />
      {groups.map(group => (
        <RoleCard key={group.company.id} {...group} />
      ))}
      {hasMoreRoles && <Notice tone="medium" message={t('person.moreRoles')} />}
      {person.namesakes.length > 0 && <Namesakes person={person} />}
    </>
  );
}
