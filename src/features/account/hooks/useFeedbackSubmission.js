import { showErrorToast } from '../../../components';

import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useServices } from '../../../hooks/useServices';
import { feedbackApi } from '../api/feedbackApi';

export function useFeedbackSubmission() {
  const { files } = useServices();
  const [sendFeedback, { isSuccess }] = feedbackApi.useSendFeedbackMutation();
  const getIdempotencyKey = useIdempotencyKey();

  async function submitFeedback(feedback) {
    const { category, text, screenshot } = feedback;

    try {
      const formData = new FormData();
      formData.append('category', category);
      formData.append('text', text);
      if (screenshot) {
        formData.append('screenshot', await files.createFormPart(screenshot));
      }
      const idempotencyKey = getIdempotencyKey(feedback);
      await sendFeedback({ formData, idempotencyKey }).unwrap();
    } catch (error) {
      showErrorToast({ error, namespace: 'account' });
    }
  }

  return { submitFeedback, isSent: isSuccess };
}
