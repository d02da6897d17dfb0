import { useNavigation, useRoute } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { convertToJpeg, pickImages } from '../../../media/images';
import { MAX_FILE_COUNT } from '../utils/uploadLimits';

const CONVERTED_IMAGE_TYPES = ['image/heic', 'image/heif', 'image/jpeg'];

async function pickDocuments() {
  // No type filter: messaging apps save spreadsheets with generic MIME types.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  const documents = [];
  for (const { uri, name, mimeType } of assets ?? []) {
    documents.push(
      CONVERTED_IMAGE_TYPES.includes(mimeType)
        ? await convertToJpeg(uri, name)
        : { uri, name, mimeType: mimeType || 'application/octet-stream' },
    );
  }
  return documents;
}

/**
 * Collects a statement's files, each `{uri, name, mimeType, size}`. They are the
 * route's `files` parameter, to which the camera screen also appends. `failure`
 * is 'cameraDenied', 'photosDenied', 'unreadable' or null.
 */
export function useFileSelection() {
  const navigation = useNavigation();
  const route = useRoute();
  const { crashReporting, files: fileService } = useServices();
  const [failure, setFailure] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const files = route.params?.files ?? [];

  async function addFiles(newFiles) {
    const sizedFiles = await Promise.all(
      newFiles.map(async file => ({
        ...file,
        size: await fileService.getSize(file.uri),
      })),
    );
    navigation.setParams({ files: [...files, ...sizedFiles] });
  }

  const wrapPicker = runPicker => async () => {
    setFailure(null);
    setIsPicking(true);
    try {
      await runPicker();
    } catch (error) {
      // The message can contain a file name, and with it a company name.
      crashReporting.reportError(
        new Error(`File selection failed: ${error.code ?? error.name}`),
      );
      setFailure('unreadable');
    }
    setIsPicking(false);
  };

  return {
    files,
    failure,
    isPicking,
    openCamera: wrapPicker(async () => {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      if (granted) {
        navigation.navigate('StatementCamera', {
          files,
          parentRouteKey: route.key,
        });
      } else {
        setFailure('cameraDenied');
      }
    }),
    openLibrary: wrapPicker(async () => {
      const { isDenied, images } = await pickImages({
        selectionLimit: MAX_FILE_COUNT - files.length,
      });
      if (isDenied) setFailure('photosDenied');
      await addFiles(images);
    }),
    openDocuments: wrapPicker(async () => addFiles(await pickDocuments())),
    removeFile: file =>
      navigation.setParams({ files: files.filter(other => other !== file) }),
  };
}
