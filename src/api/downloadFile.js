import { sendRequest } from './sendRequest';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Thunk that saves `file.url` through the files service unless it exists. */
export const downloadFile = file => async (dispatch, getState, extra) => {
  const { files } = extra.services;
  if (await files.exists(file)) return;

  const { data, error } = await sendRequest(
    {
      url: file.url,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    },
    { dispatch, getState, extra },
  );
  if (error) throw error;
  await files.save(file, new Uint8Array(data));
};
