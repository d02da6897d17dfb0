import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '../../../components';
import { openTab } from '../../../navigation/actions';
import { BOOKMARKS } from '../api/learningApi';
import { ArticleList } from '../components/articles/ArticleList';

export function BookmarksScreen({ navigation }) {
  const { t } = useTranslation('learning');
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen
      header={
        <ScreenHeader title={t('bookmarks')} onBack={navigation.goBack} />
      }
      contentStyle={{ paddingBottom: bottom }}
    >
      <ArticleList
        source={BOOKMARKS}
        emptyAction={{
          actionLabel: t('empty.bookmarks.action'),
          onAction: () => openTab(navigation, 'Learning'),
        }}
      />
    </Screen>
  );
}
