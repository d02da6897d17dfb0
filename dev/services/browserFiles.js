const objectUrlsById = new Map();

const readBlob = async uri => (await fetch(uri)).blob();

function removeFile(id) {
  URL.revokeObjectURL(objectUrlsById.get(id));
  objectUrlsById.delete(id);
}

function startBrowserDownload({ id, name }) {
  const link = document.createElement('a');
  link.href = objectUrlsById.get(id);
  link.download = name;
  link.click();
}

/** Keeps files in memory; `open` and `share` both start a browser download. */
export const browserFiles = {
  exists: async ({ id }) => objectUrlsById.has(id),
  save: async ({ id, mimeType }, bytes) => {
    const blob = new Blob([bytes], { type: mimeType });
    objectUrlsById.set(id, URL.createObjectURL(blob));
  },
  getUri: async ({ id }) => objectUrlsById.get(id),
  open: async file => startBrowserDownload(file),
  share: async file => startBrowserDownload(file),
  remove: async id => removeFile(id),
  clear: async () => [...objectUrlsById.keys()].forEach(removeFile),
  getSize: async uri => (await readBlob(uri)).size,
  createFormPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),
};
