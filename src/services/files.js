import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#[\]]/g;
// Where Expo's camera and pickers copy the user's files, within the cache directory.
const PICKER_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

const getRootDirectory = () => new Directory(Paths.cache, 'downloads');
const getDirectory = id => new Directory(getRootDirectory(), id);
const getLocalFile = ({ id, name }) =>
  new File(getDirectory(id), name.replace(RESERVED_FILE_NAME_CHARACTERS, '_'));

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

async function clearFiles() {
  deleteDirectory(getRootDirectory());
  for (const name of PICKER_DIRECTORY_NAMES) {
    deleteDirectory(new Directory(Paths.cache, name));
  }
}

function shareFile(file) {
  return shareAsync(getLocalFile(file).uri, { mimeType: file.mimeType });
}

/** Uses the share sheet on iOS, and on Android when no viewer is installed. */
async function openFile(file) {
  if (Platform.OS !== 'android') return shareFile(file);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: getLocalFile(file).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    await shareFile(file);
  }
}

/** Stores downloaded files. A `file` argument is `{id, name, mimeType}`. */
export const files = {
  exists: async file => getLocalFile(file).exists,
  save: async (file, bytes) => {
    const directory = getDirectory(file.id);
    directory.create({ intermediates: true, idempotent: true });
    // The final name appears only after a complete write.
    const partialFile = new File(directory, 'download.partial');
    partialFile.write(bytes);
    await partialFile.move(getLocalFile(file), { overwrite: true });
  },
  /** Resolves to the URI of a saved file, for an `Image`. */
  getUri: async file => getLocalFile(file).uri,
  open: openFile,
  share: shareFile,
  remove: async id => deleteDirectory(getDirectory(id)),
  clear: clearFiles,
  /** Resolves to the size in bytes of a picked or captured file. */
  getSize: async uri => new File(uri).size,
  /** Resolves to the FormData value of a picked or captured file. */
  createFormPart: async ({ uri, name, mimeType }) => ({
    uri,
    name,
    type: mimeType,
  }),
};
