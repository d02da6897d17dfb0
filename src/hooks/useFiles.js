import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { downloadFile } from '../api/downloadFile';
import { useServices } from './useServices';

/**
 * Opens, shares and removes files of the API. A `file` argument is
 * `{id, url, name, mimeType}`, with `url` relative to the API. It is downloaded
 * once; a failed download rejects with `{status, code}`.
 */
export function useFiles() {
  const dispatch = useDispatch();
  const { files } = useServices();

  return useMemo(
    () => ({
      openFile: async file => {
        await dispatch(downloadFile(file));
        await files.open(file);
      },
      shareFile: async file => {
        await dispatch(downloadFile(file));
        await files.share(file);
      },
      removeFile: id => files.remove(id),
    }),
    [dispatch, files],
  );
}
