import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, View } from 'react-native';

import { AppText, Skeleton } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { learningApi } from '../api/learningApi';
import { createStyles } from './ArticleImage.styles';

/** `style` gives the size. A failed image shows its alt text, unless it `isThumbnail`. */
export function ArticleImage({ image, isThumbnail = false, style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { currentData: uri, isError } = learningApi.useGetImageUriQuery(image);

  return (
    <View aria-hidden={isThumbnail} style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={image.altText}
          source={{ uri }}
          resizeMode="cover"
          resizeMethod={isThumbnail ? 'resize' : 'none'}
          style={styles.image}
        />
      ) : isError ? (
        <View style={styles.fallback}>
          <ImageOff size={22} color={colors.textSecondary} />
          {!isThumbnail && (
            <AppText color="textSecondary" align="center">
              {image.altText}
            </AppText>
          )}
        </View>
      ) : (
        <Skeleton height="100%" radius={0} />
      )}
    </View>
  );
}
