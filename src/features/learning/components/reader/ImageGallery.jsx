import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { AppText, Button, IconButton } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useStyles } from '../../../../theme';
import { learningApi } from '../../api/learningApi';
import { ArticleImage } from '../ArticleImage';
import { createStyles } from './ImageGallery.styles';

const MAX_SCALE = 2.5;

/** Swipeable, zoomable pages. The buttons turn pages without a gesture. */
export function ImageGallery({ images, initialIndex = 0 }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState(null);
  const { isError, refetch } = learningApi.useGetImageUriQuery(images[index]);

  function showPage(pageIndex) {
    galleryRef.current?.setIndex(pageIndex);
    setIndex(pageIndex);
  }

  return (
    <View style={styles.container}>
      <View
        testID="gallery"
        style={styles.pages}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen can be laid out with no size.
          if (layout.width > 0 && layout.height > 0) setSize(layout);
        }}
      >
        {size && (
          <Gallery
            ref={galleryRef}
            data={images}
            initialIndex={initialIndex}
            maxScale={MAX_SCALE}
            tapOnEdgeToItem={false}
            keyExtractor={image => image.id}
            onIndexChange={setIndex}
            renderItem={image => (
              <ArticleImage
                image={image}
                style={fitContainer(image.width / image.height, size)}
              />
            )}
          />
        )}
      </View>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t('gallery.previous')}
          disabled={index === 0}
          onPress={() => showPage(index - 1)}
        />
        <View style={styles.status}>
          <AppText variant="bodyStrong" aria-live="polite">
            {`${index + 1} / ${images.length}`}
          </AppText>
          {isError && isOnline ? (
            <Button
              variant="link"
              label={t('gallery.reload')}
              onPress={refetch}
            />
          ) : (
            <AppText variant="caption" color="textSecondary" align="center">
              {t(isError ? 'gallery.offline' : 'gallery.hint')}
            </AppText>
          )}
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('gallery.next')}
          disabled={index === images.length - 1}
          onPress={() => showPage(index + 1)}
        />
      </View>
    </View>
  );
}
