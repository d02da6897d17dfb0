// Maps a file's id to its object URLs by name.
const objectUrlsById = new Map();

const getObjectUrl = ({ id, name }) => objectUrlsById.get(id)?.[name];
const readBlob = async uri => (await fetch(uri)).blob();

function saveFile({ id, name, mimeType }, bytes) {
  const objectUrl = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  objectUrlsById.set(id, { ...objectUrlsById.get(id), [name]: objectUrl });
}

function removeFiles(id) {
  Object.values(objectUrlsById.get(id) ?? {}).forEach(URL.revokeObjectURL);
  objectUrlsById.delete(id);
}

function startBrowserDownload(file) {
  const link = document.createElement('a');
  link.href = getObjectUrl(file);
  link.download = file.name;
  link.click();
}

/** Keeps files in memory; `open` and `share` both start a browser download. */
export const browserFiles = {
  exists: async file => getObjectUrl(file) !== undefined,
  save: async (file, bytes) => saveFile(file, bytes),
  getUri: async file => getObjectUrl(file),
  open: async file => startBrowserDownload(file),
  share: async file => startBrowserDownload(file),
  remove: async id => removeFiles(id),
  clear: async () => [...objectUrlsById.keys()].forEach(removeFiles),
  getSize: async uri => (await readBlob(uri)).size,
  createFormPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),
};
