import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from '../files';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const uris = new Set();
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
      this.contentUri = `content://${this.uri}`;
    }
    listUris() {
      return [...uris].filter(uri => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {
      uris.add(this.uri);
    }
    write() {
      uris.add(this.uri);
    }
    move(destination) {
      uris.delete(this.uri);
      uris.add(destination.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.listUris().forEach(uri => uris.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'cache' } } };
});

const FILE = { id: '1', name: '报告.pdf', mimeType: 'application/pdf' };
const OTHER_FILE = { ...FILE, id: '2' };
const BYTES = new Uint8Array([1]);

afterEach(async () => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  await files.clear();
});

test('a saved file exists', async () => {
  await files.save(FILE, BYTES);
  expect(await files.exists(FILE)).toBe(true);
});

test('a partly written file does not exist', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function writePart() {
    this.create();
    throw new Error('No space left');
  });
  await expect(files.save(FILE, BYTES)).rejects.toThrow('No space left');
  expect(await files.exists(FILE)).toBe(false);
});

test.each([
  ['remove', true],
  ['clear', false],
])('after %s, another file exists: %p', async (method, expected) => {
  await files.save(FILE, BYTES);
  await files.save(OTHER_FILE, BYTES);
  await files[method](FILE.id);
  expect(await files.exists(FILE)).toBe(false);
  expect(await files.exists(OTHER_FILE)).toBe(expected);
});

test('clear deletes the copy of a picked document', async () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  const copy = new File(directory, 'statement.pdf');
  copy.write(BYTES);
  await files.clear();
  expect(copy.exists).toBe(false);
});

test('removing a file that was never downloaded succeeds', async () => {
  await expect(files.remove(FILE.id)).resolves.toBeUndefined();
});

test('reserved characters in a name are replaced', async () => {
  await files.share({ ...FILE, name: 'a/b#c.pdf' });
  expect(shareAsync).toHaveBeenCalledWith('cache/downloads/1/a_b_c.pdf', {
    mimeType: FILE.mimeType,
  });
});

if (Platform.OS === 'ios') {
  test('iOS opens a file in the share sheet', async () => {
    await files.open(FILE);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
} else {
  test('Android opens a file in a viewer, with read permission', async () => {
    await files.open(FILE);
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      {
        data: 'content://cache/downloads/1/报告.pdf',
        type: FILE.mimeType,
        flags: 1,
      },
    );
  });

  test('Android without a viewer uses the share sheet', async () => {
    startActivityAsync.mockRejectedValue(new Error('No activity found'));
    await files.open(FILE);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
}
