import { useNavigation } from '@react-navigation/native';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ListGroup,
  ListRow,
  Notice,
  SectionTitle,
} from '../../../components';

export function Namesakes({ person: { party, namesakes, hasMoreNamesakes } }) {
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
