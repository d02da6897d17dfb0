import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  SectionTitle,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  LANGUAGE_PREFERENCES,
  languageSelected,
  selectLanguagePreference,
  selectThemePreference,
  THEME_PREFERENCES,
  themeSelected,
} from '../../../store/slices/preferencesSlice';
import { AccountHero } from '../components/AccountHero';
import { PreferenceRow } from '../components/PreferenceRow';
import { SignOutRow } from '../components/SignOutRow';

const ACCOUNT_FIELDS = [
  { name: 'displayName', icon: UserRound },
  { name: 'reportEmail', icon: Mail },
];

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const language = useSelector(selectLanguagePreference);
  const theme = useSelector(selectThemePreference);

  return (
    <Screen scroll header={<AccountHero user={user} />}>
      {!isOnline && <OfflineBanner message={t('offline')} />}
      <SectionTitle title={t('sections.account')} />
      <ListGroup>
        {ACCOUNT_FIELDS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="brand"
            title={t(`${name}.label`)}
            subtitle={user[name] || t('notSet')}
            onPress={() => navigation.navigate('EditAccount', { field: name })}
          />
        ))}
      </ListGroup>
      <SectionTitle title={t('sections.app')} />
      <ListGroup>
        <PreferenceRow
          name="language"
          icon={Languages}
          options={LANGUAGE_PREFERENCES}
          value={language}
          onChange={option => dispatch(languageSelected(option))}
        />
        <PreferenceRow
          name="theme"
          icon={SunMoon}
          options={THEME_PREFERENCES}
          value={theme}
          onChange={option => dispatch(themeSelected(option))}
        />
        <ListRow
          icon={Info}
          tone="neutral"
          title={t('version')}
          value={Constants.expoConfig?.version}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
