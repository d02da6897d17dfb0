import { CommonActions } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import {
  BottomActionBar,
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { convertToJpeg } from '../../../media/images';
import { useStyles } from '../../../theme';
import { FramingGuide } from '../components/upload/FramingGuide';
import { ShutterBar } from '../components/upload/ShutterBar';
import { MAX_FILE_COUNT } from '../utils/uploadLimits';
import { createStyles } from './StatementCameraScreen.styles';

/** Appends each accepted photo to the `files` parameter of the route `parentRouteKey`. */
export function StatementCameraScreen({ navigation, route }) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const { crashReporting, files: fileService } = useServices();
  const cameraRef = useRef(null);
  const [status, setStatus] = useState('starting');
  const [photo, setPhoto] = useState(null);
  const { files, parentRouteKey } = route.params;
  const pageNumber = files.length + 1;

  async function capturePhoto() {
    setStatus('capturing');
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      const image = await convertToJpeg(
        uri,
        t('camera.page', { number: pageNumber }),
      );
      setPhoto({ ...image, size: await fileService.getSize(image.uri) });
    } catch (error) {
      crashReporting.reportError(error);
      showToast({ type: 'error', message: t('camera.failed') });
    }
    setStatus('ready');
  }

  function acceptPhoto() {
    const params = { files: [...files, photo] };
    navigation.dispatch({
      ...CommonActions.setParams(params),
      source: parentRouteKey,
    });
    navigation.setParams(params);
    setPhoto(null);
  }

  function finishCapture() {
    acceptPhoto();
    navigation.goBack();
  }

  const header = (
    <ScreenHeader
      title={t('camera.page', { number: pageNumber })}
      subtitle={t(photo ? 'camera.checkHint' : 'camera.title')}
      onBack={navigation.goBack}
      right={
        photo && (
          <Button
            variant="link"
            icon={RotateCcw}
            label={t('camera.retake')}
            onPress={() => setPhoto(null)}
          />
        )
      }
    />
  );

  if (status === 'unavailable') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CameraOff}
          title={t('camera.unavailable')}
          message={t('selection.cameraDenied.message')}
          actionLabel={t('camera.chooseOther')}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const footer = photo ? (
    <BottomActionBar>
      {pageNumber < MAX_FILE_COUNT && (
        <Button
          variant="secondary"
          label={t('camera.nextPage')}
          onPress={acceptPhoto}
        />
      )}
      <Button label={t('camera.usePhoto')} onPress={finishCapture} />
    </BottomActionBar>
  ) : (
    <ShutterBar disabled={status !== 'ready'} onCapture={capturePhoto} />
  );

  return (
    <Screen header={header} footer={footer} style={styles.viewport}>
      <CameraView
        ref={cameraRef}
        facing="back"
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setStatus('ready')}
        onMountError={() => setStatus('unavailable')}
        style={styles.layer}
      />
      {photo ? (
        <View style={[styles.layer, styles.viewport]}>
          <Image
            accessibilityLabel={photo.name}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={styles.layer}
          />
        </View>
      ) : (
        <FramingGuide />
      )}
    </Screen>
  );
}
