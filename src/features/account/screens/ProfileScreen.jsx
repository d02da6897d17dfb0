import Constants from 'expo-constants';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Handshake from 'lucide-react-native/icons/handshake';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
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

const LINKS = [
  { routeName: 'Statements', icon: ChartNoAxesColumn },
  { routeName: 'Bookmarks', icon: Bookmark },
  { routeName: 'Referrals', icon: Handshake },
];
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
      <ListGroup>
        {LINKS.map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            icon={icon}
            tone="info"
            title={t(`links.${routeName}`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
      <SectionTitle title={t('sections.account')} />
      <ListGroup>
        <ListRow
          icon={AtSign}
          tone="brand"
          title={t(user.email ? 'identifier.email' : 'identifier.phone')}
          subtitle={user.email ?? user.phone}
        />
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
        <ListRow
          icon={Bell}
          tone="info"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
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
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={MessageSquareText}
          tone="brand"
          title={t('feedback.title')}
          subtitle={t('feedback.summary')}
          onPress={() => navigation.navigate('Feedback')}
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
        <ListRow
          destructive
          showChevron
          icon={UserRoundX}
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
