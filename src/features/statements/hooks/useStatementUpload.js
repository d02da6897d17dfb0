import { useEffect, useRef, useState } from 'react';

import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useServices } from '../../../hooks/useServices';
import { statementsApi } from '../api/statementsApi';

/** `progress` is 0 to 1 during an upload, else null. Unmounting aborts the upload. */
export function useStatementUpload() {
  const { files: fileService } = useServices();
  const [sendFiles] = statementsApi.useUploadStatementFilesMutation();
  const getIdempotencyKey = useIdempotencyKey();
  const requestRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => () => requestRef.current?.abort(), []);

  /** Resolves to the new statement, or to null after a failure or an abort. */
  async function uploadFiles(companyCode, files) {
    setError(null);
    setProgress(0);
    try {
      const formData = new FormData();
      formData.append('companyCode', companyCode);
      for (const file of files) {
        formData.append('files', await fileService.createFormPart(file));
      }
      requestRef.current = sendFiles({
        formData,
        idempotencyKey: getIdempotencyKey({ companyCode, files }),
        onUploadProgress: event =>
          setProgress(current =>
            current === null ? null : (event.progress ?? current),
          ),
      });
      return await requestRef.current.unwrap();
    } catch (failure) {
      if (failure.name !== 'AbortError') setError(failure);
      return null;
    } finally {
      setProgress(null);
    }
  }

  return {
    uploadFiles,
    abortUpload: () => requestRef.current?.abort(),
    progress,
    error,
  };
}
