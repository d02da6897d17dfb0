import { useRequestCodeMutation } from '../../../api';

/**
 * `sendCode(identifier)` resolves to `{identifier, resendAt, validMinutes}`,
 * or to null after a failure, which `error` then describes.
 */
export function useCodeRequest() {
  const [requestCode, { error, isLoading, reset }] = useRequestCodeMutation();

  async function sendCode(identifier) {
    const { data } = await requestCode({ codeRequest: { identifier } });
    if (!data) return null;
    return {
      identifier,
      resendAt: Date.now() + data.resendInSeconds * 1000,
      validMinutes: Math.round(data.expiresInSeconds / 60),
    };
  }

  return { sendCode, error, isLoading, reset };
}
