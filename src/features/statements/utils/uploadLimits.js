export const MAX_FILE_COUNT = 10;
const MAX_TOTAL_BYTES = 30 * 1024 * 1024;

/** Returns the error code with which the server would refuse `files`, or null. */
export function findLimitViolation(files) {
  if (files.length > MAX_FILE_COUNT) return 'too_many_files';
  if (files.some(({ size }) => size === 0)) return 'empty_file';
  const totalBytes = files.reduce((sum, { size }) => sum + size, 0);
  return totalBytes > MAX_TOTAL_BYTES ? 'body_too_large' : null;
}

export function formatFileSize(byteCount) {
  return byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)} KB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;
}
