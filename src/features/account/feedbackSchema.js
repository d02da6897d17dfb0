import { z } from 'zod';

import { countCharacters } from '../../utils';

export const FEEDBACK_CATEGORIES = ['suggestion', 'bug', 'complaint', 'idea'];
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_SCREENSHOT_BYTES = 10 * 1024 * 1024;

/** Messages are keys under `feedback.text` in the translations. */
export const feedbackSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z
    .string()
    .trim()
    .min(1, 'required')
    .refine(text => countCharacters(text) <= MAX_FEEDBACK_LENGTH, 'tooLong'),
  screenshot: z
    .object({ uri: z.string(), name: z.string(), mimeType: z.string() })
    .nullable(),
});
