import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '../../../components';
import { ImageGallery } from '../components/reader/ImageGallery';

export function ArticleImagesScreen({ navigation, route }) {
  const { t } = useTranslation('learning');
  const { bottom } = useSafeAreaInsets();
  const { images, index } = route.params;
  return (
    <Screen
      header={
        <ScreenHeader title={t('gallery.title')} onBack={navigation.goBack} />
      }
      contentStyle={{ paddingBottom: bottom }}
    >
      <ImageGallery images={images} initialIndex={index} />
    </Screen>
  );
}
