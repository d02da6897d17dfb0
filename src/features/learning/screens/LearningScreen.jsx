import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScreenHeader } from '../../../components';
import { ArticleList } from '../components/articles/ArticleList';
import { LearningTabs } from '../components/LearningTabs';
import { LiveList } from '../components/live/LiveList';
import { TABS } from '../tracks';

export function LearningScreen({ navigation, route }) {
  const { t } = useTranslation('learning');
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
          variant="plain"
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
      <LearningTabs value={tab} onChange={selectTab} />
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
