import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';

import {
  FieldError,
  IconButton,
  ListGroup,
  ListRow,
} from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { pickImages } from '../../../media/images';
import { useStyles, useTheme } from '../../../theme';
import { MAX_SCREENSHOT_BYTES } from '../feedbackSchema';
import { createStyles } from './ScreenshotField.styles';

/** `value` is a result of `pickImages`, or null. */
export function ScreenshotField({ value, disabled, onChange }) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { files } = useServices();
  const [errorCode, setErrorCode] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  /** Resolves to an error code, or to null after a selection or a cancellation. */
  async function selectImage() {
    const { isDenied, images } = await pickImages({ selectionLimit: 1 });
    if (isDenied) return 'photos_denied';
    const [image] = images;
    if (!image) return null;
    if ((await files.getSize(image.uri)) > MAX_SCREENSHOT_BYTES) {
      return 'screenshot_too_large';
    }
    onChange(image);
    return null;
  }

  async function openLibrary() {
    setIsPicking(true);
    setErrorCode(await selectImage().catch(() => 'invalid_screenshot'));
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <ListGroup>
        {value ? (
          <ListRow
            leading={
              <Image
                accessibilityIgnoresInvertColors
                source={{ uri: value.uri }}
                style={styles.thumbnail}
              />
            }
            title={t('feedback.screenshot.attached')}
            subtitle={t('feedback.screenshot.visibility')}
            trailing={
              <IconButton
                icon={X}
                label={t('feedback.screenshot.remove')}
                disabled={disabled}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon={ImagePlus}
            tone="info"
            title={t('feedback.screenshot.add')}
            subtitle={t('feedback.screenshot.hint')}
            disabled={disabled || isPicking}
            trailing={
              isPicking && <ActivityIndicator color={colors.textSecondary} />
            }
            onPress={openLibrary}
          />
        )}
      </ListGroup>
      <FieldError message={errorCode && t(`errors.${errorCode}`)} />
    </View>
  );
}
