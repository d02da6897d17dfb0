import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  Screen,
  ScreenHeader,
  TabStrip,
} from '../../../components';
import { useStyles } from '../../../theme';
import { ArticleList } from '../components/articles/ArticleList';
import { LiveList } from '../components/live/LiveList';
import { TABS } from '../tracks';
import { createStyles } from './LearningScreen.styles';

export function LearningScreen({ navigation, route }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const tab = route.params?.tab ?? TABS[0];
  const selectTab = value => navigation.setParams({ tab: value });
  const emptyNewsAction = {
    actionLabel: t('empty.news.action'),
    onAction: () => selectTab('newcomer'),
  };

  return (
    <Screen
      header={
        <ScreenHeader
          large
          style={styles.header}
          title={t('title')}
          right={
            <IconButton
              icon={Bookmark}
              label={t('bookmarks')}
              onPress={() => navigation.navigate('Bookmarks')}
            />
          }
        />
      }
    >
      <TabStrip
        tabs={TABS.map(value => ({
          value,
          label: t(`tabs.${value}`),
          accessibilityLabel: t(`tracks.${value}`),
        }))}
        selectedTab={tab}
        onSelect={selectTab}
      />
      {tab === 'live' ? (
        <LiveList />
      ) : (
        <ArticleList
          key={tab}
          source={tab}
          emptyAction={tab === 'news' ? emptyNewsAction : undefined}
        />
      )}
    </Screen>
  );
}
