import { api } from '../../../api';

// A 10 MB screenshot on a weak connection.
const UPLOAD_TIMEOUT_MS = 120_000;

export const feedbackApi = api.injectEndpoints({
  endpoints: build => ({
    sendFeedback: build.mutation({
      query: ({ formData, idempotencyKey }) => ({
        url: '/feedback',
        method: 'POST',
        body: formData,
        // Without Content-Type, axios on React Native declares a URL-encoded body.
        headers: {
          'Content-Type': 'multipart/form-data',
          'Idempotency-Key': idempotencyKey,
        },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});
