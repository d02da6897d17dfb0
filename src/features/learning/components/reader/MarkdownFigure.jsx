import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Touchable } from '../../../../components';
import { useStyles } from '../../../../theme';
import { ArticleImage } from '../ArticleImage';
import { createStyles } from './MarkdownFigure.styles';

export function MarkdownFigure({ images, index, caption }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const image = images[index];
  return (
    <Touchable
      accessibilityLabel={t('gallery.enlarge', { description: image.altText })}
      onPress={() => navigation.navigate('ArticleImages', { images, index })}
      style={styles.figure}
    >
      <ArticleImage
        image={image}
        style={[styles.image, { aspectRatio: image.width / image.height }]}
      />
      {caption ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}
